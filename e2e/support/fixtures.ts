import { test as base, expect } from '@playwright/test';

import { Device } from './Device';

// Libraries print these in a browser only, and Chromium logs every failed request.
const BROWSER_ONLY_MESSAGE =
  /BackHandler is not supported on web|`useNativeDriver` is not supported|Failed to load resource|WebSocket connection to/;

export const test = base.extend({
  /** Matches the console output that a test provokes on purpose. */
  expectedConsoleMessage: [null, { option: true }],

  /** Creates a device with its own storage. Call `launch` on it. Any console error or warning fails the test. */
  createDevice: async ({ browser, expectedConsoleMessage }, provide) => {
    const contexts = [];
    const consoleMessages = [];

    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleMessages.push(error.stack));
      page.on('console', (message) => {
        const isErrorOrWarning = ['error', 'warning'].includes(message.type());
        const isExpected = [BROWSER_ONLY_MESSAGE, expectedConsoleMessage].some((pattern) =>
          pattern?.test(message.text()),
        );
        if (isErrorOrWarning && !isExpected) consoleMessages.push(message.text());
      });
      return new Device(page, await context.newCDPSession(page));
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleMessages).toEqual([]);
  },

  device: async ({ createDevice }, provide) => provide(await createDevice()),
});

export { expect };
