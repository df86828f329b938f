import type { ApiClient } from './client';
import type { AuthProvider, Credentials, Schemas } from './types';

export function exchangeIdToken(
  publicClient: ApiClient,
  provider: AuthProvider,
  request: Schemas['AppleSignInRequest'],
): Promise<Credentials> {
  return publicClient.post(`/auth/${provider}`, request);
}

export function refreshTokens(publicClient: ApiClient, refreshToken: string): Promise<Schemas['TokenPair']> {
  return publicClient.post('/auth/refresh', { refreshToken });
}

/** Never rejects, so that signing out works offline. Tokens that were not revoked expire. */
export function revokeTokens(publicClient: ApiClient, refreshToken: string): Promise<void> {
  return publicClient.post<void>('/auth/sign-out', { refreshToken }).catch(() => undefined);
}

export function requestAccountDeletion(api: ApiClient): Promise<void> {
  return api.delete('/account');
}
