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
  ['section numbers without indentation', '1. Trip\n1.1. Pack\n1.1.1. Socks\n1.2. Book'],
  ['dashes without a space', '-Trip\n  -Pack\n    -Socks\n  -Book'],
  ['the bullets of Word', '\uF0B7\tTrip\n\to\tPack\n\t\t\uF0A7\tSocks\n\to\tBook'],
  ['Japanese bullets', '・Trip\n\u3000・Pack\n\u3000\u3000□ Socks\n\u3000・Book'],
  [
    'invisible characters around bullets',
    '\u200E- Trip\n \u2060•\u2060  \u2060Pack\n  1.\u2060 Socks\n - Book',
  ],
  ['a bold label above a list', '**Trip**\n\n- Pack\n  - Socks\n- Book'],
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
  '20.07. Dentist',
  'A. Smith',
  '2**3 + 4**5',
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

test('nests a table of contents by its section numbers', () => {
  expect(parseTitles('1 Intro\n1.1 Aims\n1.2 Scope\n2 Methods\n2.1 Survey')).toEqual([
    '1 Intro',
    '.1.1 Aims',
    '.1.2 Scope',
    '2 Methods',
    '.2.1 Survey',
  ]);
});

test('does not take a quantity for a section number', () => {
  expect(parseTitles('1 lemon\n1.5 kg flour')).toEqual(['1 lemon', '1.5 kg flour']);
});

test('reads lettered lines under a number as subtasks', () => {
  expect(parseTitles('1. Intro\n   a. Aims\n      iii) Scope')).toEqual([
    'Intro',
    '.a. Aims',
    '..iii) Scope',
  ]);
});

test('nests a list under its label, up to the next plain line', () => {
  expect(parseTitles('Clothes:\n- Socks\n  Wool\n- Hat\nBook\n- Call')).toEqual([
    'Clothes:',
    '.Socks',
    '.Hat',
    'Book',
    'Call',
  ]);
});

test.each([
  ['- **Paint**: two cans', 'Paint: two cans'],
  ['- Read [the guide](https://example.com)', 'Read the guide (https://example.com)'],
  ['- [https://example.com](https://example.com)', 'https://example.com'],
])('reduces "%s" to the title "%s"', (text, expectedTitle) => {
  expect(parseTitles(text)).toEqual([expectedTitle]);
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
