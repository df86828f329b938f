import type { AppConfig } from './config';

export type Identity = object;

export function createIdentity(_config: AppConfig): Identity {
  return {};
}
