import { test } from './fixtures';
import { getCatalogPart, getSampleBuilds } from '../../dev/sampleBuilds';
import { CATEGORIES } from '../../redux/catalog/categories';
import { createCatalogResponse } from '../support/catalogResponse';

const GPU = getCatalogPart('gpu-msi-rtx-5070-ti-ventus-3x-oc-16gb');
const UNPRICED_GPU = getCatalogPart('gpu-pny-geforce-rtx-3050-verto-8gb');
const DRIVE = getCatalogPart('storage-wd-black-sn7100-1tb');

function enterQuery({ app, page }, query) {
  return page.getByRole('searchbox', { name: app.t('parts.search.label') }).fill(query);
}

function selectCategory(app, category) {
  return app.press(app.t(`common.shortCategories.${category}`), 'radio');
}

function pressText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
}

async function openDetail({ app, page }, part) {
  await enterQuery({ app, page }, part.name);
  await pressText(page, part.name);
}

async function openEditor({ app, page }, build) {
  await app.launch({ builds: [build] });
  await app.openTab('Builds');
  await pressText(page, build.name);
}

function openPicker(app, slot) {
  return app.press(`${app.t(`common.categories.${slot}`)}: ${app.t('editor.slots.choose')}`);
}

// The scheduler continues after a timeout of 0 ms.
function suspendTimeSlices() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) => delayMs !== 0 && setTimeout(callback, delayMs, ...args);
}

test('list', async ({ app, page }) => {
  await app.launch();
  await app.capture('parts-list');
  await selectCategory(app, 'gpu');
  await app.press(app.t('parts.sort.button', { sortTitle: app.t('parts.sort.orders.bestMatch') }));
  await app.capture('parts-list-sort');
  await app.press(app.t('parts.sort.orders.performancePerYen'), 'radio');
  await app.capture('parts-list-by-performance');
  await enterQuery({ app, page }, 'コルセア');
  await app.capture('parts-list-other-categories');
  await enterQuery({ app, page }, 'qqqq');
  await app.capture('parts-list-no-match');
  await enterQuery({ app, page }, 'MSI RTX 5070 Ti Phantom Edition');
  await app.capture('parts-list-closest');
  await enterQuery({ app, page }, 'rtx 3080');
  await app.capture('parts-list-unpriced');
  await app.press(app.t('parts.toggles.pricedOnly'), 'checkbox');
  await app.capture('parts-list-hidden-unpriced');
});

test('loading', async ({ app, page }) => {
  await app.launch();
  await app.press(app.t('parts.sort.button', { sortTitle: app.t('parts.sort.orders.bestMatch') }));
  await page.evaluate(suspendTimeSlices);
  await app.press(app.t('parts.sort.orders.name'), 'radio');
  await page.getByRole('progressbar', { name: app.t('parts.list.loading') }).waitFor();
  await app.capture('parts-list-loading');
});

test('rows', async ({ app, page }) => {
  await app.launch();
  for (const category of ['motherboard', 'case']) {
    await selectCategory(app, category);
    await app.capture(`parts-list-${category}`);
  }
  await enterQuery({ app, page }, 'NR200P');
  await app.capture('parts-list-case-colors');
  await app.press(app.t('parts.search.clear'));
  await selectCategory(app, 'cpu');
  await app.press(app.t('parts.sort.button', { sortTitle: app.t('parts.sort.orders.bestMatch') }));
  await app.press(app.t('parts.sort.orders.multiCore'), 'radio');
  await app.capture('parts-list-by-multi-core');
});

test('filters', async ({ app, page }) => {
  await app.launch();
  await app.press(app.t('parts.filters.title'));
  await app.capture('parts-filters-all');
  await app.press(/^(More|もっと見る)/);
  await app.capture('parts-filters-more');
  await app.press(app.t('common.close'));
  for (const category of CATEGORIES) {
    await selectCategory(app, category);
    await app.press(app.t('parts.filters.title'));
    await app.capture(`parts-filters-${category}`);
    await app.press(app.t('common.close'));
  }

  await selectCategory(app, 'motherboard');
  await app.press(app.t('parts.filters.title'));
  await app.press(/^AM5/, 'checkbox');
  await app.scrollTo(page.getByText(app.t('parts.filters.price.minPriceJpy')));
  await page.getByLabel(app.t('parts.filters.price.minPriceJpy')).fill('20000');
  await page.getByLabel(app.t('parts.filters.price.maxPriceJpy')).fill('3000');
  await app.capture('parts-filters-price-error');
  await page.getByLabel(app.t('parts.filters.price.maxPriceJpy')).fill('30000');
  await app.capture('parts-filters-selected');
  await app.press(app.t('common.close'));
  await app.capture('parts-list-filtered');
});

test('detail', async ({ app, page }) => {
  await app.launch();
  await openDetail({ app, page }, GPU);
  await app.capture('parts-detail');
  await app.press(app.t('parts.addToBuild.title'));
  await app.capture('parts-add-no-builds');
  await app.press(app.t('common.close'));

  await app.press(app.t('common.back'));
  await openDetail({ app, page }, UNPRICED_GPU);
  await app.capture('parts-detail-unpriced');

  for (const partId of ['cpu-9800x3d', 'case-nzxt-h5-flow-2024-black', 'cooler-noctua-nh-d15-g2']) {
    const part = getCatalogPart(partId);
    await app.press(app.t('common.back'));
    await openDetail({ app, page }, part);
    await app.scrollTo(page.getByText(app.t('parts.detail.priceNotice')));
    await app.capture(`parts-detail-${part.category}`);
  }
});

test('add to build', async ({ app, page }) => {
  const samples = getSampleBuilds(app.language);
  await app.launch({ builds: [...Object.values(samples), { name: 'NAS', parts: Array(4).fill(DRIVE) }] });
  await openDetail({ app, page }, getCatalogPart('cpu-9800x3d'));
  await app.press(app.t('parts.addToBuild.title'));
  await app.capture('parts-add');
  await app.press(app.t('builds.newBuild'));
  await app.capture('parts-add-done');
  await app.press(app.t('common.back'));
  await openDetail({ app, page }, DRIVE);
  await app.press(app.t('parts.addToBuild.title'));
  await app.capture('parts-add-drive');
});

test('replacing two memory kits', async ({ app, page }) => {
  const [kit, otherKit] = [
    'memory-gskill-flare-x5-ddr5-6000-2x16gb',
    'memory-corsair-vengeance-ddr5-6000-cl38-2x16gb-white',
  ].map(getCatalogPart);
  await openEditor({ app, page }, { ...getSampleBuilds(app.language).gaming, memoryQuantity: 2 });
  await app.press(app.t('builds.actions.open', { name: kit.name }));
  await app.press(app.t('editor.menu.replace'));
  await app.capture('parts-picker-kits');
  await openDetail({ app, page }, otherKit);
  await app.capture('parts-detail-kits');
});

test('picker', async ({ app, page }) => {
  await openEditor({ app, page }, { name: 'AM5', parts: [getCatalogPart('cpu-9800x3d'), GPU] });
  await openPicker(app, 'motherboard');
  await enterQuery({ app, page }, 'wifi');
  await app.press(app.t('parts.sort.button', { sortTitle: app.t('parts.sort.orders.bestMatch') }));
  await app.press(app.t('parts.sort.orders.priceAscending'), 'radio');
  await app.capture('parts-picker');
  await app.press(app.t('parts.toggles.compatibleOnly'), 'checkbox');
  await app.capture('parts-picker-compatible-only');
  await pressText(page, 'B840M EAGLE WIFI6');
  await app.capture('parts-detail-from-picker');
  await app.press(app.t('common.back'));
  await enterQuery({ app, page }, 'B450 Steel Legend');
  await app.capture('parts-picker-hidden');
  await enterQuery({ app, page }, 'ASRock B850 Steel Legend Phantom');
  await app.capture('parts-picker-no-match');
  await app.press(app.t('common.close'));

  await openPicker(app, 'case');
  await enterQuery({ app, page }, 'mini-itx');
  await app.capture('parts-picker-case');
  await app.press(app.t('common.close'));

  await openPicker(app, 'psu');
  await enterQuery({ app, page }, 'bronze');
  await app.capture('parts-picker-psu');
  await app.press(app.t('common.close'));

  await app.press(app.t('builds.actions.open', { name: GPU.name }));
  await app.press(app.t('editor.menu.replace'));
  await app.capture('parts-picker-replace');
});

test('parts that solve a problem', async ({ app, page }) => {
  await openEditor({ app, page }, getSampleBuilds(app.language).error);
  await page.getByText(app.t('checks.fixes.open')).first().click();
  await page.getByText(app.t('checks.fixes.seeAll')).first().click();
  await app.capture('parts-picker-solutions');
});

test('part of a build', async ({ app, page }) => {
  const part = getCatalogPart('case-fractal-design-meshify-c-black');
  await openEditor({ app, page }, { name: 'AM4', parts: [part] });
  await pressText(page, part.name);
  await app.scrollTo(page.getByText(app.t('parts.detail.noPriceNotice')));
  await app.capture('parts-detail-single-source');
});

test('custom and discontinued parts', async ({ app, page }) => {
  const customCooler = {
    category: 'cooler',
    name: app.language === 'ja' ? '前のPCのクーラー' : 'Cooler from my old PC',
    priceJpy: 3500,
    specs: { type: 'air', sockets: ['AM4', 'AM5'], maxTdpW: 150, heightMm: null, radiatorSizeMm: null },
  };
  await page.route('**/catalog/parts*', (route) =>
    route.fulfill({ json: createCatalogResponse({ removedIds: [GPU.id] }) }),
  );
  await openEditor({ app, page }, { name: 'AM4', parts: [GPU], customParts: [customCooler] });
  await pressText(page, GPU.name);
  await app.capture('parts-detail-discontinued');
  await app.press(app.t('common.back'));
  await pressText(page, customCooler.name);
  await app.capture('parts-detail-custom');
});
