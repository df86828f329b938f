import type { components } from './schema';

/** The request and response bodies of server/openapi.yaml, by schema name. */
export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type AuthProvider = User['authProvider'];
export type Credentials = Schemas['SignInResponse'];
