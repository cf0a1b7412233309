import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './e2e/support/chromium';

const APP_PORT = 8091;
const API_PORT = 8092;
const EXPORT_DIRECTORY = 'dist/web';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'test-results/e2e',
  forbidOnly: Boolean(process.env.CI),
  // The tests share one database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    locale: 'en',
    viewport: { width: 390, height: 844 },
    trace: 'retain-on-failure',
  },
  webServer: [
    {
      name: 'Catalog server',
      command: `exec .venv/bin/python -m dev.serve_temporary_catalog ${API_PORT}`,
      cwd: 'server',
      // Playwright stores the named group in the tests' environment.
      wait: { stdout: /DATABASE_URL=(?<e2e_database_url>\S+)/ },
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      name: 'App',
      command: `expo export --platform web --output-dir ${EXPORT_DIRECTORY} && expo serve ${EXPORT_DIRECTORY} --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`, EXPO_PUBLIC_PRICE_FEED: 'yahoo' },
      port: APP_PORT,
      timeout: 900_000,
    },
  ],
});
