import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Collapsible } from '@/components/Collapsible';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Text } from '@/components/Text';
import { getRestorableIds } from '@/domain/recentlyDeleted';
import { RETENTION_DAYS } from '@/domain/retention';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useExitingIds } from '@/hooks/useExitingIds';
import { useNow } from '@/hooks/useNow';
import { SNACKBAR_CLEARANCE } from '@/hooks/useSnackbar';
import { useTaskStore } from '@/hooks/useTaskStore';
import { spacing } from '@/theme';

import { DeletedRow } from './DeletedRow';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding() + SNACKBAR_CLEARANCE;
  const now = useNow();
  const ids = useTaskStore(useShallow(({ tree }) => getRestorableIds(tree, now)));
  const { renderedIds, exitingIds } = useExitingIds(ids);
  const retentionText = t('recentlyDeleted.retention', { days: RETENTION_DAYS });

  return (
    <Screen>
      <FlatList
        data={renderedIds}
        keyExtractor={(id) => id}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <>
            <ScreenTitle title={t('recentlyDeleted.title')} />
            {renderedIds.length > 0 && (
              <Text variant="detail" isSecondary style={styles.retention}>
                {retentionText}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState icon="trash-outline" title={t('recentlyDeleted.emptyTitle')} message={retentionText} />
        }
        renderItem={({ item: id, index }) => (
          <Collapsible isCollapsed={exitingIds.has(id)}>
            <DeletedRow id={id} now={now} isFirst={index === 0} isLast={index === renderedIds.length - 1} />
          </Collapsible>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  retention: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
