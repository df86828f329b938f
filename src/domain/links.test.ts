import { getInviteUrl, getTaskUrl, parseAppLink } from './links';

test.each([
  [getTaskUrl('1f0c-42'), { kind: 'task', taskId: '1f0c-42' }],
  [getInviteUrl('K7QM4XPD'), { kind: 'join', code: 'K7QM4XPD' }],
  ['stepwell://auth#state=abc', null],
  ['https://example.com/task/1', null],
])('parses %s', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});
