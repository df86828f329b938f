import { parseItems, parseTitles } from '@test/outline';

import { parseOutline } from './parseOutline';

const FILE_NAME = 'trip.csv';
const CSV = `TYPE,CONTENT,PRIORITY,INDENT
meta,view_style=list,,
task,Book,4,1
,,,
section,Packing,1,
task,Clothes,4,1
task,Socks,4,2`;

test.each([
  ['commas', CSV],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['quoted cells', CSV.replace(/[^,\n]+/g, '"$&"')],
  ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['other letter case', CSV.replace('TYPE,CONTENT', 'Type, content').replace('section', 'Section')],
  ['title rows', `My "trip\n\n${CSV}`],
  ['a repeated header', `${CSV}\nTYPE,CONTENT,PRIORITY,INDENT`],
  ['full-width digits', CSV.replaceAll('2', '２')],
])('reads the structure of a file with %s', (_description, text) => {
  expect(parseTitles(text, FILE_NAME)).toEqual(['Book', 'Packing', '.Clothes', '..Socks']);
});

test.each([
  ['1', 'high'],
  ['2', 'medium'],
  ['3', 'low'],
  ['4', 'none'],
])('reads priority %s as %s', (value, priority) => {
  expect(parseItems(`PRIORITY,CONTENT,TYPE\n${value},Book,task`, FILE_NAME)).toMatchObject([{ priority }]);
});

test('recognizes pasted CSV by its header', () => {
  expect(parseTitles(CSV, '')).toEqual(parseTitles(CSV, FILE_NAME));
});

test('joins the description and note rows into the notes', () => {
  const text = 'TYPE,CONTENT,DESCRIPTION\ntask,Book,"Window seat,\nif free"\nnote,Use the voucher,';

  expect(parseItems(text, FILE_NAME)).toMatchObject([{ notes: 'Window seat,\nif free\nUse the voucher' }]);
});

test('prefers DEADLINE to DATE, and keeps DATE in the notes', () => {
  const text = 'TYPE,CONTENT,DATE,DEADLINE\ntask,Book,2027-07-01,2027-07-20';

  expect(parseItems(text, FILE_NAME)).toMatchObject([
    { deadline: '2027-07-20T00:00:00.000Z', notes: 'DATE: 2027-07-01' },
  ]);
});

test.each([
  ['DATE', 'every Monday', 'date_unreadable'],
  ['RESPONSIBLE', 'Sam', 'details_in_notes'],
  ['PRIORITY', 'urgent', 'details_in_notes'],
])('moves %s=%s into the notes, with a warning', (columnName, value, code) => {
  expect(parseOutline(`TYPE,CONTENT,${columnName}\ntask,Book,${value}`, FILE_NAME)).toMatchObject({
    nodes: [{ notes: `${columnName}: ${value}` }],
    warnings: [{ code, count: 1 }],
  });
});

test('skips a totals row, with a warning', () => {
  expect(parseOutline('TYPE,CONTENT,INDENT\ntask,Book,1\nTotal,,1', FILE_NAME)).toMatchObject({
    nodes: [{ title: 'Book' }],
    warnings: [{ code: 'row_skipped', count: 1 }],
  });
});

test('refuses a file without the TYPE and CONTENT columns', () => {
  expect(() => parseOutline('Month,Amount\nMay,20', FILE_NAME)).toThrow('csv_header_missing');
});

test('names the line of an unclosed quote', () => {
  const text = 'Trip\nTYPE,CONTENT\ntask,"Book\ntask,Pack';

  expect(() => parseOutline(text, FILE_NAME)).toThrow('csv_quote_invalid at lineNumber=3');
});
