import {defineConfig} from '@playwright/test';
import {register} from 'node:module';

register('./support/jsonImportHook.mjs', import.meta.url);

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each worker has its own server, database and clock, unless E2E_URL names a running server.
  workers: process.env.E2E_URL ? 1 : 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {actionTimeout: 20_000, screenshot: 'only-on-failure'},
});
