import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { SAMPLES_STORED_KEY } from '../../dev/sampleBuilds';
import { createI18n } from '../../src/infrastructure/i18n/createI18n';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/infrastructure/theme';
import { createCatalogResponse } from '../support/catalogResponse';
import { createStorageEntries } from '../support/createStorageEntries';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 600;

// Messages of libraries and of the browser itself.
const IGNORED_CONSOLE_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|Failed to load resource/;

function scrollElementToTop(element) {
  let scrollView = element.parentElement;
  while (getComputedStyle(scrollView).overflowY !== 'auto') {
    scrollView = scrollView.parentElement;
  }
  scrollView.scrollTop += element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
}

// Playwright scrolls the page to retry a click that the double tap blocker covers, which would shift the screenshot.
function skipDoubleTapTimeout(timeoutMs) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    setTimeout(callback, delayMs === timeoutMs ? 0 : delayMs, ...args);
}

function createAppDriver(page, language, projectName) {
  const { t } = createI18n(language);
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).first();
  const getTab = (routeName) => getControl(t(`common.tabs.${routeName}`), 'tab');
  const getScreenshotPath = (name) => path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`);

  return {
    t,
    language,
    getScreenshotPath,
    press: (name, role) => getControl(name, role).click(),
    openTab: (routeName) => getTab(routeName).click(),

    /** `editStorage` may change the stored `{ key: text }` entries before the app reads them. */
    async launch({ builds = [], editStorage } = {}) {
      const entries = { ...(await createStorageEntries({ builds })), [SAMPLES_STORED_KEY]: 'true' };
      editStorage?.(entries);
      await page.addInitScript((initialEntries) => Object.assign(localStorage, initialEntries), entries);
      await page.goto('/');
      await getTab('Parts').waitFor();
    },

    scrollTo: (locator) => locator.evaluate(scrollElementToTop),

    async capture(name) {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: getScreenshotPath(name) });
    },
  };
}

export const test = base.extend({
  safeAreaInsets: [{}, { option: true }],

  app: async ({ page, locale, safeAreaInsets }, runTest, testInfo) => {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !IGNORED_CONSOLE_PATTERN.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.addInitScript(skipDoubleTapTimeout, DOUBLE_TAP_TIMEOUT_MS);
    // Without Fast Refresh, saving a file does not reload a page in the middle of a test.
    await page.routeWebSocket(/.*/, () => {});
    await page.route('**/catalog/parts*', (route) => route.fulfill({ json: createCatalogResponse() }));

    await runTest({ ...createAppDriver(page, locale, testInfo.project.name), consoleProblems });

    expect(consoleProblems).toEqual([]);
  },
});
