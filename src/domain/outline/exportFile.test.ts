import fc from 'fast-check';

import { createDeadline } from '@/domain/deadline';
import { createLists } from '@/domain/edits';
import { validateTitle } from '@/domain/text';
import { PALETTE_KEYS, PRIORITIES } from '@/domain/types';
import { applyEdit } from '@test/edits';
import { buildTree } from '@test/factories';
import { parseItems } from '@test/outline';

import { createExportFile } from './exportFile';
import { formatPlainText } from './formatText';
import { parseListsFile } from './importFile';
import { getSubtreeItems, nestItems } from './items';

const SYNTAX_LIKE_TEXTS = [
  '# x',
  'x #',
  '[x] y',
  '- z',
  '> q',
  '<b>',
  'a & b',
  '&amp;',
  '"q"',
  'a\\*b',
  '```',
  '**x**',
  '[x](https://example.com)',
  '1.1. x',
  'x <!-- level 3 -->',
  'x due:2027-07-20',
  'x 📅 2027-07-20',
  'a,type,content',
];

function createTree(lists) {
  const tree = buildTree({});
  applyEdit(tree, (context) => createLists(context, lists));
  return tree;
}

function exportTree(tree, format, title = 'Backup') {
  return createExportFile(tree, { listIds: tree.getListIds(), title, format });
}

function exportAndImport(tree, format) {
  const { name, text } = exportTree(tree, format).file;
  return createTree(parseListsFile(Buffer.from(text), name, '').nodes);
}

function getItemsWithoutIds(tree) {
  return tree
    .getListIds()
    .flatMap((listId) => getSubtreeItems(tree, listId))
    .map((item) => ({ ...item, id: null, listId: null, parentId: null }));
}

test('an OPML export imports as the same tree', () => {
  const text = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string(),
        fc.constantFrom('\r\n', '\t', '\f', ...SYNTAX_LIKE_TEXTS),
      ),
    )
    .map((parts) => parts.join(''));
  const title = text.filter((value) => validateTitle(value) === null);
  const color = fc.constantFrom(null, ...PALETTE_KEYS);
  const date = fc.date({ min: new Date(2000, 0, 2), max: new Date(2100, 11, 30), noInvalidDate: true });
  const task = fc
    .record({
      title,
      color,
      notes: text,
      level: fc.nat(4),
      done: fc.boolean(),
      completedAt: date.map((value) => value.toISOString()),
      priority: fc.constantFrom(...PRIORITIES),
      reminderOffsetMin: fc.option(fc.nat(10_080)),
      due: fc.option(fc.tuple(date, fc.boolean())),
    })
    .map(({ due, ...fields }) => ({ ...fields, ...(due && createDeadline(...due)) }));
  const list = fc.record({ title, color, children: fc.array(task).map(nestItems) });

  fc.assert(
    fc.property(fc.array(list, { minLength: 1, maxLength: 3 }), (lists) => {
      const tree = createTree(lists);
      expect(getItemsWithoutIds(exportAndImport(tree, 'opml'))).toEqual(getItemsWithoutIds(tree));
    }),
    { seed: 7, numRuns: 200 },
  );
});

describe.each(['opml', 'markdown'])('%s', (format) => {
  test.each(SYNTAX_LIKE_TEXTS)('keeps %s as text', (text) => {
    const tree = createTree([{ title: text, children: [{ title: text, notes: `${text}\n\n  ${text}` }] }]);

    expect(getItemsWithoutIds(exportAndImport(tree, format))).toEqual(getItemsWithoutIds(tree));
  });

  test('keeps a depth of 10,000', () => {
    const items = Array.from({ length: 10_001 }, (_, level) => ({ title: 'Step', level }));

    const tree = exportAndImport(createTree(nestItems(items)), format);

    expect(getItemsWithoutIds(tree).at(-1).level).toBe(10_000);
  });
});

describe('a list with details', () => {
  const pack = {
    $: { notes: 'Light', ...createDeadline(new Date(2027, 6, 20, 9, 30), false) },
    Socks: { $: { done: true } },
  };
  const tree = buildTree({ Trip: { 'Pack *all*': pack, Old: { $: { deleted: true } } } });

  test('exports as a Markdown checklist', () => {
    expect(exportTree(tree, 'markdown').file.text).toBe(
      '# Trip\n\n- [ ] Pack \\*all\\* 📅 2027-07-20 09:30\n  > Light\n    - [x] Socks\n',
    );
  });

  test('is shared as plain text that can be pasted back', () => {
    expect(parseItems(formatPlainText(getSubtreeItems(tree, 'Trip')))).toMatchObject([
      { level: 0, title: 'Trip' },
      { level: 1, title: 'Pack *all*', ...pack.$ },
      { level: 2, title: 'Socks', done: true },
    ]);
  });
});

test.each([
  ['../Trip: 2027?', 'Trip 2027.md'],
  ['🙂', 'Stepwell.md'],
])('names the file of "%s" %s', (title, expectedName) => {
  expect(exportTree(buildTree({}), 'markdown', title).file.name).toBe(expectedName);
});

test('reports a file that is too large to import', () => {
  const children = Array.from({ length: 2200 }, () => ({ title: 'Step', notes: 'a'.repeat(5000) }));

  expect(exportTree(createTree([{ title: 'Trip', children }]), 'opml').isImportable).toBe(false);
});
