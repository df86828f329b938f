import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PressableRow } from '@/components/PressableRow';
import { Text } from '@/components/Text';
import { getUpNextTasks } from '@/domain/upNext';
import { useNow } from '@/hooks/useNow';
import { useTaskStore } from '@/hooks/useTaskStore';
import { joinPhrases } from '@/i18n/joinPhrases';
import { sizes, spacing, useTheme } from '@/theme';

export function UpNextRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const now = useNow();
  const overdueCount = useTaskStore(({ tree }) => getUpNextTasks(tree, 'overdue', now).length);
  const todayCount = useTaskStore(({ tree }) => getUpNextTasks(tree, 'today', now).length);

  const overdueText = overdueCount > 0 && t('upNext.overdueCount', { count: overdueCount });
  const todayText = todayCount > 0 && t('upNext.todayCount', { count: todayCount });
  const emptyText = overdueCount + todayCount === 0 && t('upNext.nothingToday');

  return (
    <Card style={styles.card}>
      <PressableRow
        aria-label={joinPhrases([t('upNext.title'), overdueText, todayText, emptyText])}
        onPress={() => navigation.navigate('UpNext')}
        style={styles.row}
      >
        <Icon name="sunny-outline" />
        <View style={styles.content}>
          <Text>{t('upNext.title')}</Text>
          <View style={styles.counts}>
            {overdueText && <Chip label={overdueText} tone="danger" />}
            {todayText && <Chip label={todayText} />}
            {emptyText && (
              <Text variant="detail" isSecondary>
                {emptyText}
              </Text>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" size="sm" color={colors.textSecondary} />
      </PressableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginStart: spacing.sm,
  },
  counts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
