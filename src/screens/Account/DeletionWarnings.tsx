import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isListOwner } from '@/domain/sharing';
import type { TaskList } from '@/domain/types';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useSharedLists } from '@/hooks/useSharedLists';
import { useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { spacing } from '@/theme';

interface WarningProps {
  icon: IconName;
  message: string;
  lists?: TaskList[];
}

function Warning({ icon, message, lists = [] }: WarningProps): ReactElement {
  return (
    <View accessible style={styles.warning}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text>{message}</Text>
        {lists.map(({ id, title }) => (
          <Text key={id} variant="bodyStrong" numberOfLines={2}>
            {isolateText(title)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Says what deleting the account does to its lists, to their members and to its subscription. */
export function DeletionWarnings(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const accountId = useTaskStore((state) => state.accountId);
  const sharedLists = useSharedLists();
  const ownedLists = sharedLists.filter((list) => isListOwner(list, accountId));
  const joinedLists = sharedLists.filter((list) => !isListOwner(list, accountId));

  return (
    <Card style={styles.card}>
      <Warning icon="trash-outline" message={t('account.deletion.listsWarning')} />
      {ownedLists.length > 0 && (
        <Warning
          icon="people-outline"
          message={t('account.deletion.ownedListsWarning', { count: ownedLists.length })}
          lists={ownedLists}
        />
      )}
      {joinedLists.length > 0 && (
        <Warning
          icon="exit-outline"
          message={t('account.deletion.joinedListsWarning', { count: joinedLists.length })}
          lists={joinedLists}
        />
      )}
      {isPremium && <Warning icon="card-outline" message={t('account.deletion.subscriptionWarning')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginHorizontal: 0, padding: spacing.lg },
  warning: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
