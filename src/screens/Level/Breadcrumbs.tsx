import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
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

// The hit slop completes each crumb's touch target.
const CRUMB_SIZE = 32;
const HIT_SLOP = (sizes.touchTarget - CRUMB_SIZE) / 2;

interface Crumb {
  key: string;
  text: string;
  label: string;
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
      {crumbs.map(({ key, text, label, onPress }, index) => (
        <PressableScale
          key={key}
          aria-label={label}
          hitSlop={HIT_SLOP}
          onPress={onPress}
          style={styles.crumb}
        >
          <Text variant="detailStrong" color={color} numberOfLines={1} style={styles.title}>
            {text}
          </Text>
          {index < crumbs.length - 1 && <Icon name="chevron-forward" size="xs" color={color} />}
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  crumb: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: CRUMB_SIZE,
    maxWidth: '60%',
    minHeight: CRUMB_SIZE,
  },
  title: { flexShrink: 1 },
});
