import { sanitizeNotes, sanitizeTitle, validateNotes, validateTitle } from './text';

test.each([
  ['surrounding whitespace', '  Paint \n', 'Paint'],
  ['NUL', 'Pa\0int', 'Paint'],
  ['lone surrogates', '\uDE00Paint\uD83D', 'Paint'],
  ['line breaks', 'Paint\r\nthe wall', 'Paint the wall'],
  ['a joined emoji', '👩‍🔧 Fix', '👩‍🔧 Fix'],
])('sanitizes a title with %s', (_name, input, expected) => {
  expect(sanitizeTitle(input)).toBe(expected);
});

test.each(['', ' \t\n', '\0', '\u200B', '\u3000'])('rejects the blank title %j', (title) => {
  expect(validateTitle(title)).toBe('title_blank');
});

test('counts the title limit in code points', () => {
  expect(validateTitle('😀'.repeat(500))).toBeNull();
  expect(validateTitle('😀'.repeat(501))).toBe('title_too_long');
});

test('counts the notes limit in code points', () => {
  expect(validateNotes('😀'.repeat(5000))).toBeNull();
  expect(validateNotes('a'.repeat(5001))).toBe('notes_too_long');
});

test('keeps line breaks and tabs in notes', () => {
  expect(sanitizeNotes('One\n\tTwo\0')).toBe('One\n\tTwo');
});

test('stores blank notes as null', () => {
  expect(sanitizeNotes(' \n')).toBeNull();
});
