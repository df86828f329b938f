import { createSignedOutError, isUnauthorized } from './ApiError';
import { refreshTokens, revokeTokens } from './auth';
import type { ApiClient } from './client';
import type { Credentials, User } from './types';

/** The tokens of one sign-in. */
export interface Session {
  user: User;
  getAccessToken(): string;
  /** Resolves when the access token is newer than `rejectedToken`. Concurrent calls share one refresh. */
  replaceAccessToken(rejectedToken: string): Promise<void>;
  /** Throws `signed_out` after `end`. */
  assertActive(): void;
  end(): void;
  revoke(): Promise<void>;
}

interface SessionOptions {
  publicClient: ApiClient;
  storeCredentials(credentials: Credentials): Promise<void>;
  /** Called when the server answers a refresh with 401, and for no other failure. */
  onRefreshRejected(): void;
}

export function createSession(
  initialCredentials: Credentials,
  { publicClient, storeCredentials, onRefreshRejected }: SessionOptions,
): Session {
  let credentials = initialCredentials;
  let pendingRefresh: Promise<void> | null = null;
  let isActive = true;

  function assertActive(): void {
    if (!isActive) throw createSignedOutError();
  }

  async function refreshCredentials(): Promise<void> {
    try {
      const refreshed = { ...credentials, ...(await refreshTokens(publicClient, credentials.refreshToken)) };
      assertActive();
      // Using a refresh token invalidates its predecessor, so it is stored before it can be used.
      await storeCredentials(refreshed);
      assertActive();
      credentials = refreshed;
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (isActive) onRefreshRejected();
      throw createSignedOutError();
    }
  }

  return {
    user: credentials.user,
    getAccessToken: () => credentials.accessToken,
    assertActive,

    async replaceAccessToken(rejectedToken) {
      assertActive();
      if (credentials.accessToken !== rejectedToken) return;
      pendingRefresh ??= refreshCredentials().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    },

    end() {
      isActive = false;
    },

    revoke: () => revokeTokens(publicClient, credentials.refreshToken),
  };
}
