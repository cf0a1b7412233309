import { expect } from '@playwright/test';

import { BUILD_WITH_MISSING_PARTS, createCatalogBuild, getLongestBuild } from './extremeBuilds';
import { test } from './fixtures';
import { getCatalogPart, getSampleBuilds } from '../../dev/sampleBuilds';

async function openEditor(app, page, build) {
  await app.launch({ builds: [build] });
  await app.openTab('Builds');
  await page.getByText(build.name ?? 'Build 1').click();
}

async function captureSection(app, page, section, name) {
  await app.scrollTo(page.getByRole('heading', { name: app.t(`editor.${section}.title`), exact: true }));
  await app.capture(name);
}

test('OK build and prices', async ({ app, page }) => {
  await openEditor(app, page, getSampleBuilds(app.language).gaming);
  await app.capture('editor-ok');

  await app.press(/^CPU: /);
  await app.capture('parts-detail-from-editor');
  await app.press(app.t('common.back'));

  await app.press(app.t('builds.actions.open', { name: getCatalogPart('cpu-9800x3d').name }));
  await app.capture('editor-item-menu');
  await app.press(app.t('editor.menu.enterPrice'));
  await app.capture('editor-price');
  await page.getByRole('textbox').fill('39.800');
  await app.press(app.t('common.save'));
  await app.capture('editor-price-error');
  await app.press(app.t('common.cancel'));

  await app.press(app.t('builds.actions.addToCompare'));
  await captureSection(app, page, 'checks', 'editor-ok-checks');
});

test('failed check and its fixes', async ({ app, page }) => {
  await openEditor(app, page, getSampleBuilds(app.language).error);
  await app.capture('editor-error');

  const socketResult = `${app.t('compatibility.checks.socket.title')}: ${app.t('compatibility.results.fail')}`;
  await app.press(socketResult);
  await expect(page.getByRole('heading', { name: socketResult })).toBeInViewport();
  await app.capture('editor-error-checks');
  await app.press(app.t('checks.fixes.open'));
  await app.capture('fixes-swaps');
});

test('longest texts', async ({ app, page }) => {
  await openEditor(app, page, getLongestBuild(app.language));
  await app.capture('editor-longest');
  await captureSection(app, page, 'slots', 'editor-longest-slots');
  await app.press(app.t('checks.fixes.open'));
  await app.capture('fixes-reduction');
});

test('missing parts', async ({ app, page }) => {
  await openEditor(app, page, BUILD_WITH_MISSING_PARTS);
  await app.capture('editor-missing');
  await captureSection(app, page, 'advisories', 'editor-missing-advisories');
});

test('conflicts and an overloaded power supply', async ({ app, page }) => {
  const drives = Array(4).fill('storage-wd-black-sn7100-1tb');
  await openEditor(
    app,
    page,
    createCatalogBuild([
      'cpu-9950x',
      'motherboard-gigabyte-b850i-aorus-pro',
      'gpu-msi-rtx-5090-ventus-3x-oc-32gb',
      ...drives,
      'psu-gigabyte-p550b',
      'case-nzxt-h2-flow-black',
      'cooler-deepcool-ak620',
    ]),
  );
  await app.capture('editor-conflicts');
  await app.press(
    app.t('editor.help', {
      topic: app.t('checks.panel.helpTopic', { title: app.t('compatibility.checks.socket.title') }),
    }),
  );
  await captureSection(app, page, 'checks', 'editor-conflicts-checks');
  await captureSection(app, page, 'advisories', 'editor-conflicts-advisories');
});

test('fixes that need a second change', async ({ app, page }) => {
  await openEditor(
    app,
    page,
    createCatalogBuild(['cpu-7600', 'motherboard-asrock-b550-rock-wifi', 'memory-gskill-aegis-ddr4-3200-2x8gb']),
  );
  await app.press(app.t('checks.fixes.open'));
  await app.capture('fixes-two-steps');
});

test('entered, owned, changed and discontinued items', async ({ app, page }) => {
  const memory = getCatalogPart('memory-gskill-flare-x5-ddr5-6000-2x16gb');
  const json = {
    version: 1000,
    parts: [{ ...memory, priceJpy: memory.priceJpy - 4000 }],
    removedIds: ['gpu-msi-rtx-5070-ti-ventus-3x-oc-16gb'],
  };
  await page.route('**/catalog/parts*', (route) => route.fulfill({ json }));
  const customParts = [{ category: 'storage', name: 'SSD (2019)', priceJpy: 0, specs: { kind: 'SATA SSD' } }];
  await openEditor(app, page, {
    ...getSampleBuilds(app.language).gaming,
    customParts,
    priceOverrides: { cpu: 69800, motherboard: 0 },
  });
  await captureSection(app, page, 'slots', 'editor-item-marks');
});
