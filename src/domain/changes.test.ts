import { buildTree } from '@test/factories';

import { applyChanges, getNextTimestamp } from './changes';

const UPDATED_AT = '2025-06-01T00:00:00.000Z';

function buildChange(entityId, fields, op = 'upsert') {
  return { entity: 'task', entityId, op, payload: { updatedAt: UPDATED_AT, ...fields } };
}

test('returns 1 ms after the previous timestamp when the clock is behind it', () => {
  expect(getNextTimestamp(new Date(2020, 0), '2025-06-01T00:00:00.123456Z')).toBe('2025-06-01T00:00:00.124Z');
});

test.each([
  ['rename', buildChange('Missing', { title: 'New' })],
  ['move', buildChange('Missing', { listId: 'Home', parentId: null, sortKey: 'a0' })],
  ['delete', buildChange('Missing', {}, 'delete')],
])('skips a %s of a missing row', (_name, change) => {
  expect(applyChanges(buildTree({ Home: {} }), [change]).tasks).toEqual([]);
});

test('never lowers updatedAt', () => {
  const updatedAt = '2026-01-01T00:00:00Z';
  const tree = buildTree({ Home: { Paint: { $: { updatedAt } } } });

  expect(applyChanges(tree, [buildChange('Paint', { title: 'New' })]).tasks).toMatchObject([
    { title: 'New', updatedAt },
  ]);
});

test('keeps a row deleted when an edit follows its delete', () => {
  const changes = [buildChange('Paint', {}, 'delete'), buildChange('Paint', { title: 'New' })];

  expect(applyChanges(buildTree({ Home: { Paint: {} } }), changes).tasks).toMatchObject([
    { deleted: true, deletedAt: UPDATED_AT },
  ]);
});
