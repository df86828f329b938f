import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PressableRow } from '@/components/PressableRow';
import { Text } from '@/components/Text';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useIsPremium } from '@/hooks/useIsPremium';
import { isolateText } from '@/i18n/isolateText';
import { joinPhrases } from '@/i18n/joinPhrases';
import { useSyncStatus } from '@/screens/Account/useSyncStatus';
import { spacing, useTheme } from '@/theme';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const user = useAccountStore((state) => state.user);
  const signedOutState = useAccountStore((state) => (state.isSessionExpired ? 'expired' : 'local'));
  const syncStatus = useSyncStatus();
  const isPremium = useIsPremium();

  const title = user ? (user.displayName ?? t('account.unnamed')) : t(`account.${signedOutState}.cardTitle`);
  const detail = user ? syncStatus : t(`account.${signedOutState}.cardDetail`);

  return (
    <Card>
      <PressableRow
        aria-label={joinPhrases([t('account.title'), title, detail, isPremium && t('account.premium')])}
        onPress={() => navigation.navigate('Account')}
        style={styles.row}
      >
        <Avatar name={user?.displayName ?? null} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <Text numberOfLines={2}>{isolateText(title)}</Text>
            <Text variant="detail" isSecondary>
              {detail}
            </Text>
          </View>
          {isPremium && <Chip label={t('account.premium')} tone="accent" />}
        </View>
        <Icon name="chevron-forward" size="sm" color={colors.textSecondary} />
      </PressableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
