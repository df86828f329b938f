import { defineConfig } from '@playwright/test';

import { APP_PORT, findChromium, SERVER_PORT } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: ['screenshots/*', 'timings/*'] },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts' },
    { name: 'timings', testMatch: 'timings/*.spec.ts', workers: 1, timeout: 600_000 },
  ],
  webServer: [
    {
      command: `npx expo start dev --dev-client --no-dev --port ${APP_PORT}`,
      port: APP_PORT,
      env: { EXPO_OFFLINE: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: 'npm run dev:server',
      url: `http://localhost:${SERVER_PORT}/health`,
      env: { SERVER_PORT: String(SERVER_PORT) },
      reuseExistingServer: !process.env.CI,
      stderr: 'ignore',
      timeout: 180_000,
    },
  ],
});
