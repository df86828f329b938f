import { createPermissionSource } from './permission';

const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

test.each([
  ['granted', GRANTED],
  ['denied', DENIED],
])('returns "%s" without a prompt', async (expectedState, response) => {
  const requestNativePermission = jest.fn();

  expect(
    await createPermissionSource(async () => response, requestNativePermission).requestPermission(),
  ).toBe(expectedState);
  expect(requestNativePermission).not.toHaveBeenCalled();
});

test.each([
  ['granted', GRANTED],
  ['denied', UNDETERMINED],
])('returns "%s" from the prompt', async (expectedState, response) => {
  const source = createPermissionSource(
    async () => UNDETERMINED,
    async () => response,
  );

  expect(await source.requestPermission()).toBe(expectedState);
});
