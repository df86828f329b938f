import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NestedTasksIllustration } from '@/components/NestedTasksIllustration';
import { ReorderList } from '@/components/reorder/ReorderList';
import { WriteFailureBanner } from '@/components/WriteFailureBanner';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { useSnackbarAnchor } from '@/hooks/useSnackbar';
import { useListIds } from '@/hooks/useTaskStore';
import { createStyles } from '@/theme';

import { AdBanner } from './AdBanner';
import { HomeHeader } from './HomeHeader';
import { JoinListButton } from './JoinListButton';
import { ListCard } from './ListCard';
import { NewListButton } from './NewListButton';
import { UpNextRow } from './UpNextRow';
import { useListEditor } from '../ListEditor/useListEditor';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listIds = useListIds();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const openListEditor = useListEditor();
  const refreshControl = useRefreshControl();
  const { anchorHeight, onAnchorLayout } = useSnackbarAnchor();
  const hasLists = listIds.length > 0;

  function reorderList(listId: string, afterId: string | null): void {
    const listOrder = listIds.filter((id) => id !== listId);
    listOrder.splice(afterId === null ? 0 : listOrder.indexOf(afterId) + 1, 0, listId);
    updateSettings({ listOrder });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HomeHeader />
      <WriteFailureBanner />
      <ReorderList
        ids={listIds}
        Row={ListCard}
        onReorder={reorderList}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: anchorHeight }]}
        header={hasLists && <UpNextRow />}
        ListFooterComponent={hasLists ? <JoinListButton /> : null}
        ListEmptyComponent={
          <EmptyState
            illustration={<NestedTasksIllustration />}
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          >
            <Button label={t('home.addFirstList')} onPress={openListEditor} />
            <JoinListButton />
          </EmptyState>
        }
      />
      <View onLayout={onAnchorLayout} style={[styles.bottomControls, { paddingBottom: insets.bottom }]}>
        <NewListButton onPress={openListEditor} />
        <AdBanner />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  bottomControls: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'box-none' },
}));
