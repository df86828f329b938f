import { parseListsFile } from './importFile';

const parseListTitles = (text, fileName) =>
  parseListsFile(Buffer.from(text), fileName, 'Imported list').nodes.map((node) => node.title);

test('makes a list of each first-level heading', () => {
  expect(parseListTitles('# Trip\n- Pack\n# Work', 'notes.md')).toEqual(['Trip', 'Work']);
});

test.each([
  ['top-level tasks', '- Pack\n- Book'],
  ['a heading with notes', '# Trip\n> In July'],
])('puts %s into a list named after the file', (_description, text) => {
  expect(parseListTitles(text, 'Summer 2.0.md')).toEqual(['Summer 2.0']);
});

test('uses the default title for a file without a base name', () => {
  expect(parseListTitles('- Pack', '.md')).toEqual(['Imported list']);
});

test('makes no list of an empty file', () => {
  expect(parseListTitles('\n', 'empty.csv')).toEqual([]);
});

test.each(['latin1', 'utf16le'])('refuses a file in %s', (encoding) => {
  expect(() => parseListsFile(Buffer.from('Café', encoding), 'trip.txt', '')).toThrow('invalid_encoding');
});
