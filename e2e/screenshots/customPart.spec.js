import { test } from './fixtures';
import { getCatalogPart } from '../../dev/sampleBuilds';
import { CATEGORIES } from '../../redux/catalog/categories';

async function openNewBuild(app) {
  await app.launch();
  await app.openTab('Builds');
  await app.press(app.t('builds.newBuild'));
}

async function openForm(app, category) {
  await app.press(`${app.t(`common.categories.${category}`)}: ${app.t('editor.slots.choose')}`);
  await app.press(app.t('parts.picker.customPart'));
}

test('the form of each category', async ({ app }) => {
  await openNewBuild(app);
  for (const category of CATEGORIES) {
    await openForm(app, category);
    await app.capture(`custom-${category}`);
    await app.press(app.t('common.close'));
    await app.press(app.t('common.close'));
  }
});

test('the chipsets of the chosen socket', async ({ app }) => {
  await openNewBuild(app);
  await openForm(app, 'motherboard');
  await app.press(`${app.t('specs.labels.motherboard.socket')}: AM4`, 'radio');
  await app.capture('custom-chipsets');
});

test('replacing two memory kits', async ({ app, page }) => {
  const memory = getCatalogPart('memory-gskill-flare-x5-ddr5-6000-2x16gb');
  await app.launch({ builds: [{ parts: [memory], memoryQuantity: 2 }] });
  await app.openTab('Builds');
  await page.getByText('Build 1').click();
  await app.press(app.t('builds.actions.open', { name: memory.name }));
  await app.press(app.t('editor.menu.replace'));
  await app.press(app.t('parts.picker.customPart'));
  await page.getByLabel(app.t('customPart.unitPriceLabels.memory')).fill('18000');
  await app.capture('custom-two-kits');
});

test('errors and discarding', async ({ app, page }) => {
  await openNewBuild(app);
  await openForm(app, 'psu');
  await page.getByLabel(app.t('specs.labels.psu.wattage'), { exact: true }).fill('65');
  await app.press(app.t('customPart.modes.add.submit'));
  await app.capture('custom-errors');
  await app.press(app.t('common.close'));
  await app.capture('custom-discard');
});
