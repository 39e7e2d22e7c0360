import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_OPTIONS, PREVIEW_PORT } from './e2e/support/environment';
import { createWebServers } from './e2e/support/webServers';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: createWebServers('production'),
});
