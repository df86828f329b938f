import { impactAsync, notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each([
  ['light', impactAsync],
  ['medium', impactAsync],
  ['success', notificationAsync],
  ['warning', notificationAsync],
])('plays the system effect %s', (effect, nativeFunction) => {
  createHaptics().playEffect(effect);

  expect(nativeFunction).toHaveBeenLastCalledWith(effect);
});
