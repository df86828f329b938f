import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { FREE_SHARED_LIST_LIMIT } from '@/domain/sharing';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useSharedLists } from '@/hooks/useSharedLists';
import { spacing } from '@/theme';

import { usePaywall } from '../Paywall/usePaywall';

export function FreeLimitCard(): ReactElement | null {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const usedCount = Math.min(useSharedLists().length, FREE_SHARED_LIST_LIMIT);
  const openPaywall = usePaywall();
  if (isPremium) return null;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="label">
          {t('sharing.freeUsage', { used: usedCount, count: FREE_SHARED_LIST_LIMIT })}
        </Text>
        <Text variant="detail" isSecondary>
          {t('sharing.noLimit')}
        </Text>
      </View>
      <Button
        label={t('premium.see')}
        variant="tonal"
        isCompact
        onPress={() => openPaywall({ kind: 'general' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: '50%' },
});
