import { createPermissionSource } from './permission';

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

test.each([
  ['granted', GRANTED],
  ['denied', BLOCKED],
])('returns "%s" without a prompt', async (expectedState, response) => {
  const request = jest.fn();

  expect(await createPermissionSource(async () => response, request).requestPermission()).toBe(expectedState);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', GRANTED],
  ['denied', ASKABLE],
])('returns "%s" from the prompt', async (expectedState, response) => {
  const source = createPermissionSource(
    async () => ASKABLE,
    async () => response,
  );

  expect(await source.requestPermission()).toBe(expectedState);
});
