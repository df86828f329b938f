import { t } from 'i18next';

import { getNodeTitle } from '@/domain/tree/nodes';
import type { TaskTree } from '@/domain/tree/types';
import type { Rejection } from '@/sync/runSync';

import { shortenTitle } from './shortenTitle';

const MESSAGE_KEYS = {
  move_cycle: 'sync.rejected.moveCycle',
  move_target_missing: 'sync.rejected.moveTargetMissing',
  move_forbidden: 'sync.rejected.moveForbidden',
  forbidden: 'sync.rejected.forbidden',
  invalid: 'sync.rejected.invalid',
} as const;

/** Returns one message for `rejections`. An edit of a row that is gone needs none: the row disappears. */
export function describeRejections(tree: TaskTree, rejections: readonly Rejection[]): string | null {
  const notices = rejections.flatMap(({ change, code }) =>
    code === 'not_found' ? [] : { node: tree.getNode(change.entityId), messageKey: MESSAGE_KEYS[code] },
  );
  const [notice] = notices;
  if (!notice) return null;
  if (notices.length > 1 || !notice.node) return t('sync.rejected.several', { count: notices.length });
  return t(notice.messageKey, { title: shortenTitle(getNodeTitle(notice.node)) });
}
