import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import type { OutlineItem, OutlineWarning } from '@/domain/outline/types';
import { spacing } from '@/theme';

import { PreviewListRow, PreviewTaskRow } from './OutlinePreviewRow';

const INITIAL_ROW_COUNT = 16;
const RENDERED_SCREEN_COUNT = 5;

interface OutlinePreviewListProps {
  items: readonly OutlineItem[];
  warnings: readonly OutlineWarning[];
  /** True if the items at level 0 become lists. */
  hasListRoots: boolean;
}

export const OutlinePreviewList = memo(function OutlinePreviewList({
  items,
  warnings,
  hasListRoots,
}: OutlinePreviewListProps): ReactElement {
  const { t } = useTranslation();

  function renderRow({ item, index }: ListRenderItemInfo<OutlineItem>): ReactElement {
    const nextItem = items[index + 1];
    const isLast = !nextItem || (hasListRoots && nextItem.level === 0);
    if (hasListRoots && item.level === 0) return <PreviewListRow item={item} isLast={isLast} />;
    const depth = hasListRoots ? item.level : item.level + 1;
    return <PreviewTaskRow item={item} depth={depth} isFirst={index === 0} isLast={isLast} />;
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      // The rows are no controls, so a keyboard needs the list itself to scroll.
      tabIndex={0}
      ListHeaderComponent={
        <>
          {warnings.map(({ code, count }) => (
            <Banner
              key={code}
              icon="information-circle-outline"
              message={t(`import.warning.${code}`, { count })}
              style={styles.warning}
            />
          ))}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
