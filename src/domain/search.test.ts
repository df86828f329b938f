import { buildNumberedTasks, buildTree } from '@test/factories';

import { findMatchRanges, searchTree } from './search';

function findIds(literal, query) {
  return searchTree(buildTree(literal), query).results.map((result) => result.node.id);
}

test.each([
  ['istanbul', 'İstanbul'],
  ['isik', 'Işık'],
  ['cafe', 'Café'],
  ['CAFÉ', 'cafe\u0301'],
  ['strasse', 'Straße'],
  ['oeuvre', 'Œuvre'],
  ['office', 'Oﬃce'],
  ["l'eau", 'L’eau'],
  ['"a"', '«a»'],
  ['abc1', 'ＡＢＣ１'],
  ['елка', 'Ёлка'],
  ['كتب', 'كَتَبَ'],
  ['احمد', 'أحمد'],
  ['25', '٢٥'],
  ['जरूर', 'ज़रूर'],
  ['ガス', 'ｶﾞｽ'],
  ['めも', 'メモ'],
  ['한글', '한글'.normalize('NFD')],
  ['50%', 'Save 50% now'],
  ['a_b', 'a_b'],
  ['(x', 'f(x)'],
])('matches %s in %s', (query, title) => {
  expect(findIds({ Home: { [title]: {} } }, query)).toEqual([title]);
  expect(findMatchRanges(title, query)).toHaveLength(1);
});

test.each([
  ['かき', 'がき'],
  ['か', 'が'],
  ['कम', 'काम'],
  ['мои', 'мой'],
  ['하', '한'],
  ['50%', '500 screws'],
  ['a_b', 'acb'],
  ['.*', 'Paint'],
  [' ', 'Paint walls'],
])('does not match %j in %s', (query, title) => {
  expect(findIds({ Home: { [title]: {} } }, query)).toEqual([]);
});

test('ranks titles before notes, and open before done', () => {
  const Home = {
    'Done note': { $: { notes: 'paint', done: true } },
    'Open note': { $: { notes: 'paint' } },
    'Paint done': { $: { done: true } },
    'Paint open': {},
  };

  expect(findIds({ Home }, 'paint')).toEqual(['Paint open', 'Paint done', 'Open note', 'Done note']);
});

test('puts lists and upper levels first, and siblings in display order', () => {
  const Painting = { 'Paint B': { $: { sortKey: 'a5' }, 'Paint C': {} }, 'Paint A': {} };

  expect(findIds({ Painting }, 'paint')).toEqual(['Painting', 'Paint A', 'Paint B', 'Paint C']);
});

test('orders the tasks of different parents as those parents are ordered', () => {
  const Thesis = { Zoology: { 'Section 1': {} }, Botany: { 'Section 2': {} } };

  expect(findIds({ Thesis }, 'section')).toEqual(['Section 1', 'Section 2']);
});

test('leaves out deleted subtrees and lists', () => {
  const deleted = { deleted: true };

  expect(
    findIds({ Home: { Hall: { $: deleted, 'Paint A': {} } }, Old: { $: deleted, 'Paint B': {} } }, 'paint'),
  ).toEqual([]);
});

test('applies the cap after ranking', () => {
  const tree = buildTree({ Home: { ...buildNumberedTasks(300, { notes: 'paint' }), Paint: {} } });

  const { results, isCapped } = searchTree(tree, 'paint');

  expect(results).toHaveLength(200);
  expect(results[0]).toMatchObject({ node: { id: 'Paint' }, matchedField: 'title' });
  expect(isCapped).toBe(true);
});

test('does not report exactly 200 matches as capped', () => {
  expect(searchTree(buildTree({ Home: buildNumberedTasks(200) }), 'task').isCapped).toBe(false);
});

test.each([
  ['Große Straße', 'strasse', ['Straße']],
  ['😀 Cafe\u0301 or café', 'cafe', ['Cafe\u0301', 'café']],
  ['Maß', 's', ['ß']],
  ['قد كَتَبَ', 'كتب', ['كَتَبَ']],
])('marks the original characters of %s for %s', (text, query, expected) => {
  expect(findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});
