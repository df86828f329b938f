import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { EmptyState } from '@/components/EmptyState';
import { useAccountStore } from '@/hooks/useAccountStore';
import { AccentProvider, createStyles, radii, shadows, sizes, spacing } from '@/theme';

import type { SharingActions } from './useSharingActions';

const ILLUSTRATION_WIDTH = 250;
const ILLUSTRATION_ROWS = [
  { color: 'teal', progress: 1, textWidth: '45%' },
  { color: 'rose', progress: 0.5, textWidth: '30%' },
  { color: 'blue', progress: 1, textWidth: '38%' },
] as const;

/** Three task rows, each worked on by another person. */
function TeamworkIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_ROWS.map(({ color, progress, textWidth }) => (
        <AccentProvider key={color} color={color}>
          <View style={styles.row}>
            <Checkbox isChecked={progress === 1} progress={progress} />
            <View style={[styles.text, { width: textWidth }]} />
            <Avatar name={null} />
          </View>
        </AccentProvider>
      ))}
    </View>
  );
}

export function SharingIntro({ actions }: { actions: SharingActions }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAccountStore((state) => state.user !== null);

  return (
    <EmptyState
      illustration={<TeamworkIllustration />}
      title={t('sharing.introTitle')}
      message={t('sharing.introMessage')}
    >
      <Button
        label={isSignedIn ? t('sharing.start') : t('sharing.signInToStart')}
        isLoading={actions.runningAction === 'createInvite'}
        onPress={actions.createInvite}
      />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: { width: ILLUSTRATION_WIDTH, gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  text: {
    height: sizes.dot,
    marginEnd: 'auto',
    borderRadius: radii.round,
    backgroundColor: colors.controlBackground,
  },
}));
