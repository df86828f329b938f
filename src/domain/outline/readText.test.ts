import { parseItems, parseTitles } from '@test/outline';

import { parseOutline } from './parseOutline';

test.each([
  ['tabs', 'Trip\n\tPack\n\t\tSocks\n\tBook'],
  ['one space', 'Trip\n Pack\n  Socks\n Book'],
  ['uneven spaces', 'Trip\n   Pack\n        Socks\n  Book'],
  ['tabs mixed with spaces', 'Trip\n    Pack\n\t\tSocks\n\tBook'],
  ['no-break spaces', 'Trip\n\u00A0[\u00A0]\u00A0Pack\n\u00A0\u00A0Socks\n\u00A0Book'],
  ['an indented first line', '  Trip\n    Pack\n      Socks\n    Book'],
  ['bullets', '- Trip\n  * Pack\n    • Socks\n  + Book'],
  ['numbers', '1. Trip\n   1) Pack\n      1.1. Socks\n   2) Book'],
  ['headings', '# Trip\n## Pack ##\n- Socks\n## Book'],
  ['underlined headings', 'Trip\n====\n\nPack\n----\nSocks\n\nBook\n----'],
  ['blank lines, empty bullets and rules', '\nTrip\n\n  Pack\n    Socks\n  - \n* * *\n  Book\n\n'],
  ['a byte order mark and CRLF', '\uFEFF# Trip\r\n- Pack\r\n  - Socks\r\n- Book\r\n'],
  ['an enclosing code fence', '```markdown\n# Trip\n- Pack\n  - Socks\n- Book\n```\n'],
  ['front matter', '---\ntags: travel\n---\n# Trip\n- Pack\n  - Socks\n- Book'],
])('reads the structure of text with %s', (_description, text) => {
  expect(parseTitles(text)).toEqual(['Trip', '.Pack', '..Socks', '.Book']);
});

test.each([
  ['- [ ] Pack', false],
  ['- [x] Pack', true],
  ['[X] Pack', true],
  ['- [+] Pack', true],
  ['- [-] Pack', false],
  ['☐ Pack', false],
  ['☑️ Pack', true],
])('reads "%s" with done=%s', (text, done) => {
  expect(parseItems(text)).toMatchObject([{ title: 'Pack', done }]);
});

test.each([
  '1.5 kg flour',
  '-5 degrees',
  '#urgent',
  'Check name, type, content',
  '>100 guests',
  '[draft] Intro',
  '\\\\server\\*.txt',
])('keeps "%s" as the title', (text) => {
  expect(parseTitles(text)).toEqual([text]);
});

test.each([
  ['a quote', '- Pack\n  > Light\n  > No boots'],
  ['indented lines without a bullet', '- Pack\n  Light\n  No boots'],
  ['a code block', '- Pack\n```\nLight\nNo boots\n```'],
])('reads %s as notes', (_description, text) => {
  expect(parseItems(text)).toMatchObject([{ title: 'Pack', notes: 'Light\nNo boots' }]);
});

test('keeps a quote that precedes the first item', () => {
  expect(parseTitles('> Read me\n- Pack')).toEqual(['Read me', 'Pack']);
});

test('reads a due tag as the deadline', () => {
  expect(parseItems('Pack due:2027-07-20 today')).toMatchObject([
    { title: 'Pack today', deadline: '2027-07-20T00:00:00.000Z', allDay: true },
  ]);
});

test('moves an unreadable date into the notes, with a warning', () => {
  expect(parseOutline('Pack due:soon', '')).toMatchObject({
    nodes: [{ title: 'Pack', notes: 'due:soon' }],
    warnings: [{ code: 'date_unreadable', count: 1 }],
  });
});

test('warns that front matter is skipped', () => {
  expect(parseOutline('---\ntags: travel\n---\nPack', '').warnings).toEqual([
    { code: 'front_matter_skipped', count: 1 },
  ]);
});

test('does not take tasks between two rules for front matter', () => {
  expect(parseTitles('---\n- Pack\n---\n- Book')).toEqual(['Pack', 'Book']);
});
