import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from './useRuntime';

// Two ancestors, so a second Back has its target before the first transition ends.
const MOUNTED_ANCESTOR_COUNT = 2;

export type LevelParams = {
  nodeId: string;
  /** The child to scroll to and highlight. */
  highlightedId?: string;
};

interface LevelNavigation {
  /** Shows the children of the list or task `nodeId`. Back then goes to its parent, from wherever it opened. */
  openLevel(nodeId: string, highlightedId?: string): void;
  /** Opens the level that contains `taskId`, with its row highlighted. */
  revealTask(taskId: string): void;
  /** Goes to the parent level if `nodeId` is the level on screen. */
  leaveLevel(nodeId: string): void;
}

type Route = NavigationState['routes'][number];

function isLevelRoute(route: Route | undefined, nodeId: string): boolean {
  return route?.name === 'Level' && (route.params as LevelParams).nodeId === nodeId;
}

/** Returns the action that leaves Home and `levels` on the stack. A level that is mounted keeps its state. */
function resetToLevels(state: NavigationState, levels: LevelParams[]): NavigationAction {
  const levelRoutes = levels.map((params) => {
    const mountedRoute = state.routes.find((route) => isLevelRoute(route, params.nodeId));
    return { key: mountedRoute?.key, name: 'Level', params };
  });
  return CommonActions.reset({
    index: levels.length,
    routes: [{ key: state.routes[0]?.key, name: 'Home' }, ...levelRoutes],
  });
}

export function useLevelNavigation(): LevelNavigation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { taskStore, snackbarStore } = useRuntime();

  return useMemo(() => {
    function openLevel(nodeId: string, highlightedId?: string): void {
      const ancestors = taskStore.getState().tree.getAncestors(nodeId).slice(-MOUNTED_ANCESTOR_COUNT);
      const levels = [...ancestors.map(({ id }) => ({ nodeId: id })), { nodeId, highlightedId }];
      navigation.dispatch((state) => resetToLevels(state, levels));
    }

    function revealTask(taskId: string): void {
      const { tree } = taskStore.getState();
      const node = tree.getTaskNode(taskId);
      if (node && !tree.isDeleted(taskId)) openLevel(node.parentNodeId, taskId);
      else snackbarStore.getState().showMessage(t('level.unavailable'));
    }

    function leaveLevel(nodeId: string): void {
      if (isLevelRoute(navigation.getState()?.routes.at(-1), nodeId)) navigation.goBack();
    }

    return { openLevel, revealTask, leaveLevel };
  }, [navigation, taskStore, snackbarStore, t]);
}
