import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, durations, radii, shadows, sizes, spacing, useTheme } from '@/theme';

const LOGO_SIZE = 44;
const INDENT_WIDTH = 28;
/** In a shorter window the example would push the buttons off the screen. */
const MIN_WINDOW_HEIGHT_FOR_EXAMPLE = 760;

const EXAMPLE_ROWS = [
  { titleKey: 'onboarding.exampleGoal', progress: 0.25 },
  { titleKey: 'onboarding.exampleTask', progress: 0.5 },
  { titleKey: 'onboarding.exampleSubtask', progress: 1 },
] as const;

/** The logo above three nested tasks. The innermost completes itself, and its progress rolls up. */
export function OnboardingHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { formatPercent } = useFormatter();
  const [isSubtaskDone, setIsSubtaskDone] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSubtaskDone(true), durations.long);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text variant="titleMedium" color={accent.onTint}>
          {t('common.appName')}
        </Text>
      </View>
      {windowHeight >= MIN_WINDOW_HEIGHT_FOR_EXAMPLE && (
        <View aria-hidden style={styles.rows}>
          {EXAMPLE_ROWS.map(({ titleKey, progress: finalProgress }, depth) => {
            const progress = isSubtaskDone ? finalProgress : 0;
            return (
              <View key={titleKey} style={[styles.row, { marginStart: depth * INDENT_WIDTH }]}>
                <Checkbox isChecked={progress === 1} progress={progress} />
                <Text style={styles.rowTitle}>{t(titleKey)}</Text>
                {finalProgress < 1 && (
                  <Text variant="label" color={accent.main}>
                    {formatPercent(progress * 100)}
                  </Text>
                )}
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ accent, colors }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
    backgroundColor: accent.tint,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rows: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  rowTitle: { flex: 1 },
}));
