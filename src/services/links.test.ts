import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { createLinks } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

function subscribeListener(links) {
  const listener = jest.fn();
  links.subscribe(listener);
  return listener;
}

beforeEach(() => {
  getLinkingURL.mockReturnValue('stepwell://task/1');
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
});

test('delivers the launch URL and each later one', () => {
  const listener = subscribeListener(createLinks());

  const [, emitEvent] = addEventListener.mock.lastCall;
  emitEvent({ url: 'stepwell://task/2' });

  expect(listener.mock.calls.flat()).toEqual(['stepwell://task/1', 'stepwell://task/2']);
});

test('does not deliver the launch URL again after a reload', () => {
  subscribeListener(createLinks());

  expect(subscribeListener(createLinks())).not.toHaveBeenCalled();
});

test('delivers the URL that mounts the UI a second time in one process', () => {
  const links = createLinks();
  subscribeListener(links);

  getLinkingURL.mockReturnValue('stepwell://task/2');

  expect(subscribeListener(links)).toHaveBeenCalledWith('stepwell://task/2');
});
