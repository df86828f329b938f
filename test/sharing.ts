import { TEST_USER } from './account';
import { buildPullResponse } from './defaultRoutes';
import { buildList, buildMembership } from './factories';

/** Returns a pull response with the shared list `title`. The first of `memberNames` owns it. */
export function buildSharedListPull(title, memberNames = [TEST_USER.displayName]) {
  const memberships = memberNames.map((displayName, index) =>
    buildMembership({
      listId: title,
      userId: `user-${displayName.toLowerCase()}`,
      role: index === 0 ? 'owner' : 'editor',
      displayName,
    }),
  );
  const list = buildList({ id: title, title, ownerId: memberships[0].userId, shared: true });
  return buildPullResponse({ lists: [list], memberships });
}

export function buildListRemovalPull(listId) {
  return buildPullResponse({ tombstones: [{ entity: 'list', entityId: listId }] });
}
