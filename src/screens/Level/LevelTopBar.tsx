import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/BackButton';
import { FixedBar } from '@/components/FixedBar';
import { IconButton } from '@/components/IconButton';
import { OfflinePill } from '@/components/OfflinePill';
import { Text } from '@/components/Text';
import { getProgressPercent } from '@/domain/progress';
import { getNodeTitle } from '@/domain/tree/nodes';
import { useFormatter } from '@/hooks/useFormatter';
import { useContainingList, useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { createStyles, durations, sizes, spacing, useTheme } from '@/theme';

import { LevelMenuButton } from './LevelMenuButton';
import { useNodeEditor } from './useNodeEditor';

// The scroll offset at which the header's title has passed under the bar.
const TITLE_SCROLL_OFFSET = 64;

interface LevelTopBarProps {
  nodeId: string;
  scrollOffset: SharedValue<number>;
  isHeaderHidden: boolean;
}

/** The bar that stays on screen. It shows the title and the progress while the header does not. */
export function LevelTopBar({ nodeId, scrollOffset, isHeaderHidden }: LevelTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().accent.onTint;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const node = useTaskStore(({ tree }) => tree.getNode(nodeId));
  const list = useContainingList(nodeId);
  const openEditor = useNodeEditor();

  const isSummaryVisible = useDerivedValue(() => isHeaderHidden || scrollOffset.get() > TITLE_SCROLL_OFFSET);
  const summaryStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSummaryVisible.get() ? 1 : 0, { duration: durations.short }),
  }));

  return (
    <FixedBar style={[styles.bar, { paddingTop: insets.top }]}>
      <BackButton color={color} />
      <OfflinePill />
      {node && list && (
        <>
          <Animated.View aria-hidden style={[styles.summary, summaryStyle]}>
            <Text variant="heading" color={color} numberOfLines={1} style={styles.title}>
              {isolateText(getNodeTitle(node))}
            </Text>
            <Text variant="detailStrong" color={color}>
              {formatPercent(getProgressPercent(node))}
            </Text>
          </Animated.View>
          <IconButton
            icon={list.shared ? 'people' : 'people-outline'}
            label={t('level.members')}
            color={color}
            onPress={() => navigation.navigate('SharedList', { listId: list.id })}
          />
          <IconButton
            icon="create-outline"
            label={node.kind === 'list' ? t('listEditor.editTitle') : t('level.editTask')}
            color={color}
            onPress={() => openEditor(node)}
          />
          <LevelMenuButton nodeId={nodeId} />
        </>
      )}
    </FixedBar>
  );
}

const useStyles = createStyles(({ accent }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: accent.tint,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
  },
  title: { flexShrink: 1 },
}));
