import type { TaskTree } from './tree/types';
import type { Membership, TaskList } from './types';

/** For display only: the server enforces the limit. */
export const FREE_SHARED_LIST_LIMIT = 1;

/** Returns the lists that count toward the free limit: shared ones, owned or joined. */
export function getSharedLists(tree: TaskTree): TaskList[] {
  return tree
    .getListIds()
    .flatMap((listId) => tree.getList(listId) ?? [])
    .filter((list) => list.shared);
}

/** A list that the server has not stored yet has no `ownerId`, and belongs to this device's user. */
export function isListOwner(list: TaskList, accountId: string | null): boolean {
  return list.ownerId === null || list.ownerId === accountId;
}

/** Returns the owner, then the editors in the order in which they joined. */
export function sortMembers(members: readonly Membership[]): Membership[] {
  const getRoleRank = ({ role }: Membership): number => (role === 'owner' ? 0 : 1);
  return [...members].sort(
    (first, second) =>
      getRoleRank(first) - getRoleRank(second) || Date.parse(first.joinedAt) - Date.parse(second.joinedAt),
  );
}
