import fc from 'fast-check';

import { createSubtrees } from '@/domain/edits';
import { applyEdit } from '@test/edits';
import { buildTree } from '@test/factories';
import { parseItems, parseTitles } from '@test/outline';

import { flattenNodes } from './items';
import { MAX_IMPORT_BYTES } from './limits';
import { OutlineError } from './OutlineError';
import { parseOutline } from './parseOutline';

test('moves the end of a long title into the notes, with a warning', () => {
  expect(parseOutline(`${'🙂'.repeat(501)}\n> Note`, '')).toMatchObject({
    nodes: [{ title: '🙂'.repeat(500), notes: '🙂\n\nNote' }],
    warnings: [{ code: 'title_too_long', count: 1 }],
  });
});

test('splits a long title between words', () => {
  expect(parseItems(`${'a'.repeat(495)} overflow`)).toMatchObject([
    { title: 'a'.repeat(495), notes: 'overflow' },
  ]);
});

test('continues long notes in a subtask, with a warning', () => {
  expect(parseOutline(`Trip\n> ${'a'.repeat(5000)}end\n  Pack`, '')).toMatchObject({
    nodes: [{ notes: 'a'.repeat(5000), children: [{ title: '…', notes: 'end' }, { title: 'Pack' }] }],
    warnings: [{ code: 'notes_too_long', count: 1 }],
  });
});

test('removes invalid characters from pasted text', () => {
  expect(parseTitles('Pa\0ck\nBo\uD800ok')).toEqual(['Pack', 'Book']);
});

test('accepts 100,000 tasks', () => {
  expect(parseOutline('a\n'.repeat(100_000), '').nodes).toHaveLength(100_000);
});

test.each([
  ['too_many_tasks', 'trip.txt', 'a\n'.repeat(100_001)],
  ['too_large', 'trip.txt', 'é'.repeat(MAX_IMPORT_BYTES / 2 + 1)],
  ['invalid_encoding', 'trip.txt', 'P\0a\0c\0k\0'],
  ['unsupported_format', 'trip.json', '{"tasks": []}'],
])('throws %s', (code, fileName, text) => {
  expect(() => parseOutline(text, fileName)).toThrow(code);
});

test('turns arbitrary text into valid tasks or an OutlineError', () => {
  expect.hasAssertions();
  const syntax =
    '\n|\r|\t| |- |# |> |[x] |---|```|\\|"|,|;|due:|2027-07-20|task,|note,|<outline text="|"/>|">|</outline>|&#0;|&lt;b&gt;';
  const token = fc.oneof(
    fc.constantFrom(...syntax.split('|')),
    fc.string({ unit: 'binary' }),
    fc.constant('\u200B'.repeat(600)),
  );
  const wrapper = fc.constantFrom(['', ''], ['TYPE,CONTENT,INDENT,DATE\n', ''], ['<opml>', '</opml>']);

  fc.assert(
    fc.property(wrapper, fc.array(token, { maxLength: 40, size: 'max' }), ([prefix, suffix], tokens) => {
      const tree = buildTree({ Home: {} });
      try {
        const { nodes } = parseOutline(prefix + tokens.join('') + suffix, '');
        applyEdit(tree, (context) => createSubtrees(context, { parentNodeId: 'Home', drafts: nodes }));
        expect(tree.getNode('Home').descendantCount).toBe(flattenNodes(nodes).length);
      } catch (error) {
        if (!(error instanceof OutlineError)) throw error;
      }
    }),
    { seed: 7, numRuns: 1000 },
  );
});
