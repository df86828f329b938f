import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useOptionPicker } from '@/components/sheet/useOptionPicker';
import { Text } from '@/components/Text';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TreeNode } from '@/domain/tree/types';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';
import { sizes, spacing, useTheme } from '@/theme';

// "Lists" is the fourth crumb.
const MAX_VISIBLE_ANCESTOR_COUNT = 3;

interface Crumb {
  key: string;
  text: string;
  label: string;
  /** Only users' titles shrink when the trail is too wide. */
  canShrink?: boolean;
  onPress: () => void;
}

/** "Lists", then the ancestors of `nodeId`. Past four crumbs: the first two, "…" and the last two. */
export function Breadcrumbs({ nodeId }: { nodeId: string }): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().accent.onTint;
  const navigation = useNavigation();
  const { openLevel } = useLevelNavigation();
  const pickOption = useOptionPicker();
  const ancestors = useTaskStore(useShallow(({ tree }) => tree.getAncestors(nodeId)));

  function createCrumb(node: TreeNode): Crumb {
    const title = getNodeTitle(node);
    return {
      key: node.id,
      text: isolateText(shortenTitle(title)),
      label: title,
      canShrink: true,
      onPress: () => openLevel(node.id),
    };
  }

  async function pickHiddenLevel(): Promise<void> {
    const options = ancestors.slice(1, -2).map((node, index) => ({
      value: node.id,
      icon: 'return-down-forward' as const,
      label: isolateText(shortenTitle(getNodeTitle(node))),
      detail: t('task.depth', { depth: index + 1 }),
    }));
    const pickedId = await pickOption({ title: t('level.hiddenLevels'), options });
    if (pickedId !== undefined) openLevel(pickedId);
  }

  const homeCrumb: Crumb = {
    key: 'home',
    text: t('home.title'),
    label: t('home.title'),
    onPress: () => navigation.dispatch(StackActions.popToTop()),
  };
  const menuCrumb: Crumb = {
    key: 'menu',
    text: '…',
    label: t('level.hiddenLevels'),
    onPress: pickHiddenLevel,
  };
  const crumbs =
    ancestors.length > MAX_VISIBLE_ANCESTOR_COUNT
      ? [
          homeCrumb,
          ...ancestors.slice(0, 1).map(createCrumb),
          menuCrumb,
          ...ancestors.slice(-2).map(createCrumb),
        ]
      : [homeCrumb, ...ancestors.map(createCrumb)];

  return (
    <View role="navigation" aria-label={t('level.path')} style={styles.trail}>
      {crumbs.map(({ key, text, label, canShrink, onPress }, index) => (
        <Fragment key={key}>
          {index > 0 && <Icon name="chevron-forward" size="xs" color={color} />}
          <PressableScale
            aria-label={label}
            hitSlop={spacing.sm}
            onPress={onPress}
            style={[styles.crumb, canShrink && styles.shrinking]}
          >
            <Text variant="detailStrong" color={color} numberOfLines={1} isCentered>
              {text}
            </Text>
          </PressableScale>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginVertical: -spacing.xs },
  // The hit slop makes up the rest of the touch target's width.
  crumb: {
    minWidth: sizes.touchTarget - 2 * spacing.sm,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  shrinking: { flexShrink: 1 },
});
