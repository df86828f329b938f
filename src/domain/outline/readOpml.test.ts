import { parseItems, parseTitles } from '@test/outline';

const createOpml = (body) => `<?xml version="1.0"?>\n<opml version="2.0"><body>\n${body}\n</body></opml>`;

test('reads nested elements in any letter case', () => {
  const body = '<OUTLINE TEXT="Trip"><outline text="Pack"/></OUTLINE><outline title="Work"></outline>';

  expect(parseTitles(createOpml(body))).toEqual(['Trip', '.Pack', 'Work']);
});

test.each([
  ['_complete="true"', { done: true }],
  ['_complete="false"', { done: false }],
  ['_status="checked"', { done: true }],
  ['_status="indeterminate"', { done: false }],
  ['_note="Light&#10;No boots"', { notes: 'Light\nNo boots' }],
  ['url="https://example.com"', { notes: 'https://example.com' }],
  ['due="next week"', { notes: 'next week' }],
  [
    '_priority="urgent" _color="red" _reminder="-5"',
    { priority: undefined, color: undefined, reminderOffsetMin: undefined },
  ],
])('reads %s', (attributes, expectedFields) => {
  expect(parseItems(createOpml(`<outline text="Pack" ${attributes} />`))).toMatchObject([expectedFields]);
});

test.each([
  ['Pack &lt;b&gt;warm&lt;/b&gt; socks', 'Pack warm socks'],
  ['Salt &amp;amp; pepper', 'Salt & pepper'],
  ['&lt;a href=&quot;https://example.com&quot;&gt;Map&lt;/a&gt;', 'Map (https://example.com)'],
  ['Return Vec&lt;T&gt; if a&lt;b and c&gt;d', 'Return Vec<T> if a<b and c>d'],
  ['?a=1&amp;copy=2', '?a=1&copy=2'],
])('reduces the title %s to text', (text, expectedTitle) => {
  expect(parseTitles(createOpml(`<outline text="${text}"/>`))).toEqual([expectedTitle]);
});

test('keeps an untitled parent under a placeholder title', () => {
  const body = '<outline text="Trip"/><outline text=""><outline text="Pack"/></outline>';

  expect(parseTitles(createOpml(body))).toEqual(['Trip', '…', '.Pack']);
});

test.each([
  ['is cut off', '<opml><body>\n<outline text="Trip"/>', 2],
  ['lacks an end tag', createOpml('<outline text="Trip">\n<outline text="Work"/>'), 5],
  ['has an unescaped quote', createOpml('<outline text="A 27" screen"/>'), 3],
  ['has a no-break space in a tag', createOpml('<outline\u00A0text="Trip"/>'), 3],
])('names the line when a document %s', (_description, text, lineNumber) => {
  expect(() => parseItems(text, 'trip.opml')).toThrow(`invalid_opml at lineNumber=${lineNumber}`);
});
