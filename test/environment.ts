import { createMemoryStorage } from './createMemoryStorage';

export const TEST_CONFIG = {
  apiUrl: 'https://api.stepwell.example',
  termsUrl: 'https://stepwell.example/terms',
  privacyUrl: 'https://stepwell.example/privacy',
  googleClientId: 'google-client',
  appleClientId: 'apple-client',
  version: '1.0.0',
};

/** Noon on a Wednesday, in the local time zone. */
export const TEST_NOW = new Date(2027, 11, 15, 12);

/** Returns the environment for the fakes of one device. `showPrompt` returns the first choice unless it is mocked. */
export function createFakeEnvironment() {
  return { showPrompt: jest.fn(async ({ choices }) => choices[0]), systemStorage: createMemoryStorage() };
}
