/** A remote push vendor. If the entry point gives one, the app registers the device after each sign-in. */
export interface PushGateway {
  register(token: string): Promise<void>;
}
