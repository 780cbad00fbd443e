import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';

process.env.E2E_DEMO_DATA = 'true';

export default defineConfig(baseConfig, {
  testMatch: 'captureScreenshots.ts',
  globalSetup: '../support/globalSetup.ts',
  workers: 1,
  timeout: 300_000,
});
