import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

const LOGO_SIZE = 30;

interface PaywallBarProps {
  titleRef: Ref<NativeText>;
  onClose: () => void;
}

export function PaywallBar({ titleRef, onClose }: PaywallBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().accent.onTint;
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <Logo size={LOGO_SIZE} />
      <Text ref={titleRef} variant="bodyStrong" color={color} style={styles.title}>
        {t('premium.name')}
      </Text>
      <IconButton icon="close" label={t('common.close')} color={color} onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(({ accent }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
    backgroundColor: accent.tint,
  },
  title: { flex: 1 },
}));
