import { AuthRequest, type AuthRequestConfig, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthProvider, Schemas } from '@/api/types';

import type { AppConfig } from './config';

export type IdentityProof = Omit<Schemas['AppleSignInRequest'], 'locale'>;

type IdentityResult = { type: 'success'; proof: IdentityProof } | { type: 'cancelled' | 'refused' };

export interface Identity {
  /** Shows the provider's sign-in page, for as long as the user needs. */
  authenticateUser(provider: AuthProvider): Promise<IdentityResult>;
}

/** Must equal the server's APP_REDIRECT_URL. */
const APP_REDIRECT_URL = 'stepwell://auth';

const AUTHORIZATION_ENDPOINTS = {
  google: 'https://accounts.google.com/o/oauth2/v2/auth',
  apple: 'https://appleid.apple.com/auth/authorize',
};

/** The `error` that Google and Apple send when the user declines on their page. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

function getProviderOptions(
  provider: AuthProvider,
  config: AppConfig,
): Omit<AuthRequestConfig, 'redirectUri'> {
  if (provider === 'apple') {
    return { clientId: config.appleClientId, responseType: 'code id_token', scopes: ['name', 'email'] };
  }
  return {
    clientId: config.googleClientId,
    responseType: 'id_token',
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  };
}

async function buildAuthorizationUrl(request: AuthRequest, provider: AuthProvider): Promise<string> {
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINTS[provider] });
  // Apple requires %20 for a space. With `scope=name+email`, iOS returns neither the name nor the address.
  return url.replaceAll('+', '%20');
}

/** Apple sends the name outside the ID token, and only at the first authorization. */
function parseAppleName(userJson = '{}'): string | undefined {
  const { name } = JSON.parse(userJson) as { name?: { firstName?: string; lastName?: string } };
  return [name?.firstName, name?.lastName].filter(Boolean).join(' ') || undefined;
}

export function createIdentity(config: AppConfig): Identity {
  return {
    async authenticateUser(provider) {
      // The provider gets only the hash, so an intercepted ID token is useless without the nonce.
      const nonce = randomUUID();
      const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const request = new AuthRequest({
        ...getProviderOptions(provider, config),
        redirectUri: `${config.apiUrl}/auth/callback`,
        state: randomUUID(),
        usePKCE: false,
        extraParams: { nonce: nonceHash, response_mode: 'form_post' },
      });

      // `promptAsync` would wait for `redirectUri`, but the server forwards from there to the app's URL.
      const browserResult = await openAuthSessionAsync(
        await buildAuthorizationUrl(request, provider),
        APP_REDIRECT_URL,
      );
      if (browserResult.type !== 'success') return { type: 'cancelled' };

      // `parseReturnUrl` reports an error if `state` differs from the request's.
      const result = request.parseReturnUrl(browserResult.url);
      if (result.type === 'error' && CANCELLATION_ERRORS.includes(result.params.error ?? '')) {
        return { type: 'cancelled' };
      }
      if (result.type !== 'success' || !result.params.id_token) return { type: 'refused' };

      const { id_token: idToken, code: authorizationCode, user } = result.params;
      return {
        type: 'success',
        proof: { idToken, nonce, authorizationCode, displayName: parseAppleName(user) },
      };
    },
  };
}
