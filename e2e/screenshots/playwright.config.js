import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from '../support/chromium';

const PORT = 8090;
const BASE_URL = `http://localhost:${PORT}`;

const PHONES = [
  { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
];

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    timezoneId: 'Asia/Tokyo',
  },
  projects: ['en', 'ja'].flatMap((locale) =>
    PHONES.map((phone) => ({ name: `${locale}-${phone.viewport.width}`, use: { locale, ...phone } })),
  ),
  // A development bundle, so that React's warnings reach the console. Each test answers the catalog call itself.
  webServer: {
    command: `npx expo start dev --localhost --port ${PORT}`,
    cwd: '../..',
    env: { EXPO_PUBLIC_FAKE_API_URL: BASE_URL },
    port: PORT,
    reuseExistingServer: true,
  },
});
