import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { createLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test.each([true, false])('stores isRtl=%s before it reloads', async (isRtl) => {
  const calls = [];
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => calls.push(['allowRTL', value]));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => calls.push(['forceRTL', value]));
  reloadAppAsync.mockImplementation(async () => calls.push(['reload']));

  await createLayoutDirection().reloadWithDirection(isRtl);

  expect(calls).toEqual([['allowRTL', isRtl], ['forceRTL', isRtl], ['reload']]);
});
