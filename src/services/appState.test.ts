import { AppState } from 'react-native';

import { createAppState } from './appState';

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('the status %s gives the listener calls %j', (status, expectedCalls) => {
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(status);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
