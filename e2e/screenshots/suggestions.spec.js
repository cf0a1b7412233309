import { test } from './fixtures';
import catalogSnapshot from '../../assets/catalog.json';
import { getCatalogPart, getSampleBuilds } from '../../dev/sampleBuilds';
import { MAX_BUILD_COUNT } from '../../redux/builds/limits';
import { createSavedBuilds, createStorageWithBuilds } from '../../test/storedDataFactories';
import { createCatalogResponse } from '../support/catalogResponse';

const getParts = (...partIds) => partIds.map(getCatalogPart);

const OLD_PC_PARTS = getParts(
  'cpu-ryzen-5-3600',
  'motherboard-asrock-b450m-steel-legend',
  'memory-corsair-vengeance-lpx-ddr4-3200-2x8gb',
  'gpu-msi-geforce-gtx-1660-super-ventus-xs-oc-6gb',
  'storage-wd-black-sn7100-1tb',
  'psu-kuroutoshikou-krpw-br550w-85',
  'case-nzxt-h5-flow-2024-black',
);

function getBudgetInput(page) {
  return page.getByRole('textbox');
}

async function typeBudget(page, text) {
  await page
    .getByRole('button', { name: /Type an amount|金額を入力/ })
    .first()
    .click();
  await getBudgetInput(page).fill(text);
}

async function enterBudget(page, text) {
  await typeBudget(page, text);
  await getBudgetInput(page).blur();
}

function chooseWorkload(app, workloadName) {
  return app.press(app.t(`suggestions.workloads.${workloadName}.title`), 'radio');
}

async function captureFrom(app, locator, name) {
  await app.scrollTo(locator);
  await app.capture(name);
}

async function openSuggestion(app, launchOptions) {
  await app.launch(launchOptions);
  await app.openTab('Builds');
  await app.press(app.t('builds.suggest'));
}

async function openFromEditor(app, page, action, contents) {
  const name = app.language === 'ja' ? 'いまのPC' : 'My PC';
  await app.launch({ builds: [{ name, ...contents }] });
  await app.openTab('Builds');
  await page.getByText(name).click();
  await app.press(app.t(`editor.slots.${action}`));
}

test('budgets and workloads', async ({ app, page }) => {
  const getNeighbor = () => page.getByRole('button', { name: app.t('suggestions.neighbors.cheaper') });

  await openSuggestion(app);
  await getNeighbor().waitFor();
  await app.capture('suggestions-default');
  await captureFrom(app, getNeighbor(), 'suggestions-parts');

  await typeBudget(page, '150.000');
  await app.capture('suggestions-invalid-budget');
  await getBudgetInput(page).fill('100000');
  await getBudgetInput(page).blur();
  await app.capture('suggestions-below-minimum');

  await enterBudget(page, '360000');
  await captureFrom(app, getNeighbor(), 'suggestions-unspent');

  await chooseWorkload(app, 'creative');
  await enterBudget(page, '300000');
  await captureFrom(app, page.getByText(app.t('suggestions.footnote')), 'suggestions-notes');

  await enterBudget(page, '9999999');
  await app.capture('suggestions-highest-budget');

  await chooseWorkload(app, 'everyday');
  await enterBudget(page, '100000');
  await captureFrom(app, getNeighbor(), 'suggestions-everyday');
});

test('preferences', async ({ app, page }) => {
  await openSuggestion(app);
  await app.press(app.t('suggestions.preferences.names.isWhite'), 'checkbox');
  await app.press(app.t('suggestions.windows.title'), 'checkbox');
  await app.capture('suggestions-preferences');

  await page.getByText(app.t('suggestions.windows.allowance'), { exact: true }).last().click();
  await app.capture('suggestions-windows-amount');
  await app.press(app.t('common.cancel'));

  await enterBudget(page, '210000');
  await app.capture('suggestions-obstacles');

  await page.getByRole('button', { name: app.t('suggestions.preferences.names.gpuMaker') }).click();
  await app.capture('suggestions-gpu-maker');
  await app.press(app.t('suggestions.preferences.gpuMakers.intel'), 'radio');
  await app.capture('suggestions-impossible-preferences');
});

test('no possible build', async ({ app, page }) => {
  const removedIds = catalogSnapshot.parts
    .filter(({ category, priceJpy }) => category === 'gpu' && priceJpy !== null)
    .map(({ id }) => id);
  await page.route('**/catalog/parts*', (route) => route.fulfill({ json: createCatalogResponse({ removedIds }) }));

  await openSuggestion(app);
  await app.capture('suggestions-unavailable');
});

test('build limit', async ({ app }) => {
  const { values } = createStorageWithBuilds(createSavedBuilds(MAX_BUILD_COUNT));

  await openSuggestion(app, { editStorage: (entries) => Object.assign(entries, Object.fromEntries(values)) });
  await app.press(app.t('suggestions.save'));
  await app.capture('suggestions-build-limit');
});

test('fill the rest', async ({ app, page }) => {
  const parts = getParts('gpu-msi-rtx-5070-ti-ventus-3x-oc-16gb', 'case-nzxt-h510-black-red');
  await openFromEditor(app, page, 'fill', { parts });
  await app.capture('fill-default');

  await enterBudget(page, '210000');
  await captureFrom(app, page.getByText(app.t('suggestions.fill.footnote')), 'fill-parts');

  await page.getByRole('button', { name: /^Add \d parts|点を追加/ }).click();
  await app.capture('fill-added');
});

test('fill with an unchecked part', async ({ app, page }) => {
  const otherItems = [{ name: 'Xeon W-2135', uncheckedCategory: 'cpu' }];
  await openFromEditor(app, page, 'fill', { parts: getParts('case-nzxt-h5-flow-2024-black'), otherItems });
  await app.capture('fill-unchecked');
});

test('upgrade', async ({ app, page }) => {
  const getKindHeading = (kind) => page.getByRole('heading', { name: app.t(`suggestions.upgrade.kinds.${kind}`) });

  await openFromEditor(app, page, 'upgrade', { parts: OLD_PC_PARTS });
  await app.capture('upgrade-default');

  await enterBudget(page, '50000');
  await app.capture('upgrade-below-minimum');

  await enterBudget(page, '200000');
  await captureFrom(app, getKindHeading('both'), 'upgrade-first');
  await captureFrom(app, getKindHeading('platform'), 'upgrade-platform');

  await app.press(`${app.t('suggestions.upgrade.save')}: ${app.t('suggestions.upgrade.kinds.both')}`);
  await app.capture('upgrade-saved');
});

test('nothing to upgrade', async ({ app, page }) => {
  const { parts } = getSampleBuilds(app.language).gaming;
  await openFromEditor(app, page, 'upgrade', { parts });
  await chooseWorkload(app, 'everyday');
  await app.capture('upgrade-nothing');
});
