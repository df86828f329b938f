import { getMaxFontScale } from './fontScale';

test.each([
  { fontSize: 17, expectedSize: 28 },
  { fontSize: 21, expectedSize: 30 },
  { fontSize: 36, expectedSize: 36 },
])('enlarges $fontSize-point text to at most $expectedSize points', ({ fontSize, expectedSize }) => {
  expect(Math.round(fontSize * getMaxFontScale(fontSize))).toBe(expectedSize);
});
