import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { createWebServers } from '../support/webServers';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  // React and React Navigation print their warnings only in a development build.
  webServer: createWebServers('development'),
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 } },
    { name: '320x568', use: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 1.5 } },
  ],
});
