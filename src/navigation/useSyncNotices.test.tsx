import { act, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '@test/renderApp';

test('a rejection that arrives under a sheet is reported when the sheet closes', async () => {
  const { runtime } = await renderApp({ tree: { Home: { Paint: {} } } });
  await press('New list');
  const rejections = [{ code: 'move_cycle', change: { entityId: 'Paint' } }];
  await act(async () => runtime.syncStore.setState({ rejections }));
  await advanceTime(10_000);

  await press('Cancel');

  expect(screen.getByText(/“Paint” moved back/)).toBeOnTheScreen();
});
