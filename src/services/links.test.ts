import { createLinks } from './links';

jest.mock('expo-linking', () => ({
  getInitialURL: () => Promise.resolve('stepwell://task/1'),
  addEventListener: () => ({ remove: jest.fn() }),
}));

test('the launch URL is delivered once, however often the app subscribes', async () => {
  const links = createLinks();
  const listener = jest.fn();

  links.subscribe(listener);
  links.subscribe(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([['stepwell://task/1']]);
});
