import axios, { type AxiosRequestConfig } from 'axios';

import { convertToApiError, createSignedOutError, isUnauthorized } from './ApiError';
import type { Session } from './session';

const REQUEST_TIMEOUT_MS = 15_000;

/** What sends a request: the name of one of axios's adapters, or a function. */
export type HttpAdapter = AxiosRequestConfig['adapter'];

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'>;

/** Each method resolves with the response body, or rejects with an `ApiError`. */
export interface ApiClient {
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
  get<Body>(url: string, options?: RequestOptions): Promise<Body>;
  post<Body>(url: string, data?: unknown, options?: RequestOptions): Promise<Body>;
  delete(url: string): Promise<void>;
}

function createClient(request: ApiClient['request']): ApiClient {
  return {
    request,
    get: (url, options) => request({ ...options, method: 'GET', url }),
    post: (url, data, options) => request({ ...options, method: 'POST', url, data }),
    delete: (url) => request({ method: 'DELETE', url }),
  };
}

/** Creates the client for the endpoints that need no access token. */
export function createPublicClient(apiUrl: string, adapter: HttpAdapter): ApiClient {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return createClient(async <Body>(config: AxiosRequestConfig) => {
    try {
      return (await instance.request<Body>(config)).data;
    } catch (error) {
      throw convertToApiError(error);
    }
  });
}

/**
 * Creates the client that acts as the signed-in user. A 401 causes one token refresh and one retry. A request
 * that outlives its session rejects with `signed_out`, so its data never reaches the next account.
 */
export function createAuthenticatedClient(
  publicClient: ApiClient,
  getSession: () => Session | null,
): ApiClient {
  async function sendRequest<Body>(session: Session, config: AxiosRequestConfig): Promise<Body> {
    const headers = { Authorization: `Bearer ${session.getAccessToken()}` };
    const body = await publicClient.request<Body>({ ...config, headers });
    // An empty response holds no data, and the one that confirms an account deletion can outlive its session.
    if (body) session.assertActive();
    return body;
  }

  return createClient(async <Body>(config: AxiosRequestConfig) => {
    const session = getSession();
    if (!session) throw createSignedOutError();
    const accessToken = session.getAccessToken();
    try {
      return await sendRequest<Body>(session, config);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await session.replaceAccessToken(accessToken);
      return sendRequest<Body>(session, config);
    }
  });
}
