import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getNodeTitle } from '@/domain/tree/nodes';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useShowMessage } from '@/hooks/useSnackbar';
import { useTaskStore } from '@/hooks/useTaskStore';
import { shortenTitle } from '@/i18n/shortenTitle';

/**
 * Keeps the stack under the focused level equal to its ancestors, after Back and after a move.
 * If sync deletes the level, it says so and goes up.
 */
export function useLevelRouteSync(nodeId: string, highlightedId: string | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { openLevel } = useLevelNavigation();
  const showMessage = useShowMessage();
  const tree = useTaskStore((state) => state.tree);
  const isDeleted = useTaskStore((state) => state.tree.isDeleted(nodeId));
  const parentNodeId = useTaskStore((state) => state.tree.getTaskNode(nodeId)?.parentNodeId);

  function leaveDeletedLevel(): void {
    const node = tree.getNode(nodeId);
    showMessage(
      node ? t('level.wasDeleted', { title: shortenTitle(getNodeTitle(node)) }) : t('level.unavailable'),
    );

    const nearestAncestor = tree
      .getAncestors(nodeId)
      .reverse()
      .find(({ id }) => !tree.isDeleted(id));
    if (nearestAncestor) openLevel(nearestAncestor.id);
    else navigation.dispatch(StackActions.popToTop());
  }

  const syncRoutes = useEffectEvent(() => {
    // A level that the user deleted has already left the stack, although it can render once more.
    if (!navigation.isFocused()) return;
    if (isDeleted) leaveDeletedLevel();
    else openLevel(nodeId, highlightedId);
  });

  useEffect(() => syncRoutes(), [isFocused, isDeleted, nodeId, parentNodeId]);
}
