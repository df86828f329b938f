import '@/i18n';

import { buildTree } from '@test/factories';

import { describeRejections } from './rejectionText';

const tree = buildTree({ Home: { Paint: {} } });

test.each([
  [['move_cycle'], '“Paint” moved back, because its new parent is now one of its subtasks.'],
  [['move_target_missing'], '“Paint” moved back, because the place you moved it to is gone.'],
  [['move_forbidden'], '“Paint” moved back. Only the owner can move tasks out of a shared list.'],
  [['invalid', 'not_found'], 'A change to “Paint” couldn’t be synced.'],
  [['invalid', 'move_cycle'], '2 changes couldn’t be synced.'],
  [['not_found'], null],
])('describes %j as %j', (codes, expectedMessage) => {
  const rejections = codes.map((code) => ({ code, change: { entityId: 'Paint' } }));

  expect(describeRejections(tree, rejections)).toBe(expectedMessage);
});
