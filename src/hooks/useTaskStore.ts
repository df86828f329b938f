import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { sortListIds } from '@/domain/listOrder';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TaskList } from '@/domain/types';
import type { TaskState } from '@/store/taskStore';

import { useRuntime } from './useRuntime';
import { useSettingsStore } from './useSettingsStore';

/** `selector` must return a stable reference; wrap one that builds an array in `useShallow`. */
export function useTaskStore<Value>(selector: (state: TaskState) => Value): Value {
  return useStore(useRuntime().taskStore, selector);
}

/** Returns the ids of the undeleted lists, in the user's order. */
export function useListIds(): string[] {
  const listOrder = useSettingsStore((state) => state.settings.listOrder);
  return useTaskStore(useShallow(({ tree }) => sortListIds(tree.getListIds(), listOrder)));
}

/** Returns the list that contains the task `nodeId`, or the list `nodeId` itself. */
export function useContainingList(nodeId: string): TaskList | undefined {
  return useTaskStore(({ tree }) => tree.getList(tree.getListId(nodeId) ?? nodeId));
}

/** Returns the id that the row `nodeId` has now. Signing in gives every local row a new id. */
export function useCurrentNodeId(nodeId: string): string {
  return useTaskStore((state) => state.newIdsByOldId.get(nodeId) ?? nodeId);
}

/** Returns the title of the list or task `nodeId`, or an empty string if it does not exist. */
export function useNodeTitle(nodeId: string): string {
  return useTaskStore(({ tree }) => {
    const node = tree.getNode(nodeId);
    return node ? getNodeTitle(node) : '';
  });
}
