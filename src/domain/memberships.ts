import { appendToGroup } from './arrays';
import type { Membership } from './types';

export type MembershipsByListId = ReadonlyMap<string, readonly Membership[]>;

export function groupMemberships(memberships: readonly Membership[]): MembershipsByListId {
  const groups = new Map<string, Membership[]>();
  for (const membership of memberships) appendToGroup(groups, membership.listId, membership);
  return groups;
}
