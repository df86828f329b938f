import { useShallow } from 'zustand/react/shallow';

import { getSharedLists } from '@/domain/sharing';
import type { TaskList } from '@/domain/types';

import { useTaskStore } from './useTaskStore';

export function useSharedLists(): TaskList[] {
  return useTaskStore(useShallow(({ tree }) => getSharedLists(tree)));
}
