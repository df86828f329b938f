import { getSearchExcerpt } from './searchExcerpt';

test('the excerpt is one line', () => {
  expect(getSearchExcerpt('Buy\n\npaint', 'paint')).toBe('Buy paint');
});

test('a distant match is preceded by an ellipsis and whole code points', () => {
  expect(getSearchExcerpt(`${'🎨'.repeat(30)}paint`, 'paint')).toBe(`…${'🎨'.repeat(24)}paint`);
});
