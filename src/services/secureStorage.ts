export type SecureStorage = object;

export function createSecureStorage(): SecureStorage {
  return {};
}
