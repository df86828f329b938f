import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import type { HolidayYear } from '@/store/holidayStore';
import { spacing, useTheme } from '@/theme';

interface HolidayNoticeProps {
  hasCountry: boolean;
  status: HolidayYear['status'];
  year: number;
  onPickCountry: () => void;
  onRetry: () => void;
}

/** Explains why the grid shows no holidays, and offers the next action. */
export function HolidayNotice({
  hasCountry,
  status,
  year,
  onPickCountry,
  onRetry,
}: HolidayNoticeProps): ReactElement | null {
  const { t } = useTranslation();

  if (!hasCountry) {
    return (
      <Banner
        icon="earth-outline"
        tone="accent"
        message={t('holidays.noCountry')}
        action={{ label: t('holidays.chooseCountry'), onPress: onPickCountry }}
        style={styles.banner}
      />
    );
  }
  if (status === 'loading' || status === 'loaded') return null;

  return (
    <Banner
      icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={t(`holidays.${status}`, { year })}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

export function HolidayLoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="detail" isSecondary style={styles.loadingText}>
        {t('holidays.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  loadingText: { flexShrink: 1 },
});
