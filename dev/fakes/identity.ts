import type { Identity } from '@/services/identity';

import type { FakeFactory } from './types';

const PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };

/** The dev server accepts every token that starts with `test-`. */
const ID_TOKENS_BY_CHOICE = {
  Alex: 'test-alex',
  Sam: 'test-sam',
  'Demo (sample lists)': 'test-demo',
  'An account that is refused': 'refused',
  Cancel: null,
};
const CHOICES = Object.keys(ID_TOKENS_BY_CHOICE) as (keyof typeof ID_TOKENS_BY_CHOICE)[];

interface FakeIdentity extends Identity {
  /** Makes the next sign-in use `idToken` without showing the account chooser. */
  setNextIdToken(idToken: string): void;
}

export const createFakeIdentity: FakeFactory<FakeIdentity> = ({ showPrompt }) => {
  let nextIdToken: string | null = null;

  return {
    setNextIdToken(idToken) {
      nextIdToken = idToken;
    },

    async authenticateUser(provider) {
      const title = `Choose a test account for ${PROVIDER_NAMES[provider]}`;
      const idToken = nextIdToken ?? ID_TOKENS_BY_CHOICE[await showPrompt({ title, choices: CHOICES })];
      nextIdToken = null;
      return idToken ? { type: 'success', proof: { idToken, nonce: 'test-nonce' } } : { type: 'cancelled' };
    },
  };
};
