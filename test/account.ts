/** Returns the user that the fake network signs in for `idToken` (`test-<name>`). */
export function buildUser(idToken) {
  const name = idToken.replace('test-', '');
  return {
    id: `user-${name}`,
    authProvider: 'google',
    displayName: name[0].toUpperCase() + name.slice(1),
    email: `${name}@example.com`,
    locale: 'en',
    createdAt: '2027-01-01T00:00:00Z',
  };
}

export const TEST_USER = buildUser('test-alex');

/** Signs in, as TEST_USER by default, and syncs. Pass it to `renderApp` as `prepareRuntime`. */
export async function signInTestUser({ services, accountStore, syncStore }, idToken = 'test-alex') {
  services.identity.setNextIdToken(idToken);
  const outcome = await accountStore.getState().signIn('google');
  if (outcome !== 'signedIn') throw new Error(`Sign-in with idToken=${idToken} ended with ${outcome}`);
  await syncStore.getState().syncNow();
}
