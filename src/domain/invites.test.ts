import { findLinkedInviteCode, formatInviteCode, normalizeInviteCode } from './invites';

test.each(['k7qm4xpd', ' K7QM 4XPD\n', 'k7qm-4xpd', 'Ｋ７ＱＭ　４ＸＰＤ', '\u2068K7QM4XPD\u2069.'])(
  'normalizes %j',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('K7QM4XPD');
  },
);

test('finds the code in an invitation whose line breaks were removed by pasting', () => {
  expect(findLinkedInviteCode('Join “Trip”:stepwell://join/K7QM4XPDOr choose')).toBe('K7QM4XPD');
});

test('formats a code in two groups', () => {
  expect(formatInviteCode('K7QM4XPD')).toBe('K7QM 4XPD');
});
