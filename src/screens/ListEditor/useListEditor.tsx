import { useOpenSheet } from '@/components/sheet/SheetContext';
import type { TaskList } from '@/domain/types';

import { ListEditorSheet } from './ListEditorSheet';

/** Returns the function that opens the editor for `list`, or for a new list when `list` is absent. */
export function useListEditor(): (list?: TaskList) => void {
  const openSheet = useOpenSheet();
  return (list) => void openSheet((close) => <ListEditorSheet list={list} onClose={close} />);
}
