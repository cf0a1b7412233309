import { BUILD_WITH_MISSING_PARTS, getLongestBuild, getOldPcBuild } from './extremeBuilds';
import { test } from './fixtures';
import { getCatalogPart, getSampleBuilds } from '../../dev/sampleBuilds';
import { createCatalogResponse } from '../support/catalogResponse';

const PINNED_SUMMARY_HEIGHT = 60;

async function scrollBy(page, deltaY) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, deltaY);
}

async function openEditor(app, page, build) {
  await app.launch({ builds: [build] });
  await app.openTab('Builds');
  await page.getByText(build.name ?? 'Build 1').click();
}

async function captureSection(app, page, section, name) {
  const heading = page.getByRole('heading', { name: app.t(`editor.${section}.title`), exact: true });
  await app.scrollTo(heading);
  await scrollBy(page, -PINNED_SUMMARY_HEIGHT);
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
  await captureSection(app, page, 'otherItems', 'editor-ok-other-items');
  await app.scrollTo(page.getByText(app.t('editor.estimateNotice')));
  await app.capture('editor-ok-end');
});

test('incomplete build and Undo', async ({ app, page }) => {
  await openEditor(app, page, getSampleBuilds(app.language).error);
  await app.capture('editor-error');

  await app.press(app.t('builds.actions.open', { name: getCatalogPart('cpu-270k-plus').name }));
  await app.press(app.t('editor.menu.remove'));
  await app.capture('editor-undo');
});

test('longest texts', async ({ app, page }) => {
  await openEditor(app, page, getLongestBuild(app.language));
  await app.capture('editor-longest');
  await captureSection(app, page, 'slots', 'editor-longest-slots');
  await captureSection(app, page, 'otherItems', 'editor-longest-other-items');
});

test('longest verdict', async ({ app, page }) => {
  const otherItems = [{ name: 'SSD 1TB', uncheckedCategory: 'storage' }];
  await openEditor(app, page, { ...BUILD_WITH_MISSING_PARTS, otherItems });
  await app.capture('editor-longest-verdict');
  await captureSection(app, page, 'slots', 'editor-longest-verdict-pinned');

  await app.press(app.t('common.back'));
  await app.capture('builds-longest-verdict');
});

test('other items and purchases', async ({ app, page }) => {
  await openEditor(app, page, getSampleBuilds(app.language).shopping);
  await app.capture('editor-shopping');
  await captureSection(app, page, 'otherItems', 'editor-other-items');

  await app.press(app.t('builds.actions.open', { name: app.t('editor.otherItems.presets.caseFan') }));
  await app.capture('editor-other-item-menu');
  await app.press(app.t('editor.otherItems.edit'));
  await app.capture('editor-other-item-edit');
  await app.press(app.t('common.cancel'));

  await app.press(app.t('editor.otherItems.addTitle'));
  await app.press(app.t('common.save'));
  await app.capture('editor-other-item-error');
});

test('unpriced, partly owned and unchecked lines', async ({ app, page }) => {
  await openEditor(app, page, getOldPcBuild());
  await app.capture('editor-unpriced');
  await app.press(app.t('editor.quantity.memory.increase'));
  await captureSection(app, page, 'slots', 'editor-unpriced-slots');
  await captureSection(app, page, 'otherItems', 'editor-unchecked');
});

test('entered, owned, changed and discontinued items', async ({ app, page }) => {
  const memory = getCatalogPart('memory-gskill-flare-x5-ddr5-6000-2x16gb');
  const gpu = getCatalogPart('gpu-msi-rtx-5070-ti-ventus-3x-oc-16gb');
  const json = createCatalogResponse({
    revision: 'repriced',
    parts: [{ ...memory, priceJpy: memory.priceJpy - 4000, priceDate: '2026-09-01' }],
    removedIds: [gpu.id],
  });
  await page.route('**/catalog/parts*', (route) => route.fulfill({ json }));
  const customParts = [{ category: 'storage', name: 'SSD (2019)', priceJpy: 0, specs: { kind: 'SATA SSD' } }];
  await openEditor(app, page, {
    ...getSampleBuilds(app.language).gaming,
    customParts,
    priceOverrides: { cpu: 69800, motherboard: 0 },
  });
  await app.press(app.t('builds.actions.open', { name: gpu.name }));
  await app.press(app.t('editor.menu.addSecondCard'));
  await captureSection(app, page, 'slots', 'editor-item-marks');
  await scrollBy(page, 320);
  await app.capture('editor-item-marks-2');

  await app.press(app.t('common.back'));
  await app.capture('builds-discontinued');
});
