import type { Membership } from '@/domain/types';

import { defineTable } from './table';
import type { Database } from './types';

const membershipTable = defineTable<Membership>('memberships', {
  listId: 'text',
  userId: 'text',
  role: 'text',
  displayName: 'text',
  joinedAt: 'text',
});

export function readMemberships(database: Database): Promise<Membership[]> {
  return membershipTable.readAll(database);
}

/** Replaces all memberships of `listIds` with `memberships`. */
export async function replaceMemberships(
  database: Database,
  listIds: readonly string[],
  memberships: readonly Membership[],
): Promise<void> {
  await membershipTable.deleteWhereIn(database, 'listId', listIds);
  await membershipTable.upsert(database, memberships);
}
