import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useRemovedListSheet } from '@/screens/SharedList/useRemovedListSheet';

/** Reports each shared list that the user is no longer a member of. */
export function useRemovedListNotice(): void {
  const { removedList, acknowledgeRemoval } = useStore(useRuntime().removedListStore);
  const openRemovedListSheet = useEffectEvent(useRemovedListSheet());

  useEffect(() => {
    if (removedList)
      void openRemovedListSheet(removedList.title).then(() => acknowledgeRemoval(removedList.id));
  }, [removedList, acknowledgeRemoval]);
}
