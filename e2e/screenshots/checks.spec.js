import { expect } from '@playwright/test';

import { BUILD_WITH_MISSING_PARTS, createCatalogBuild } from './extremeBuilds';
import { test } from './fixtures';
import { getSampleBuilds } from '../../dev/sampleBuilds';

const PINNED_SUMMARY_HEIGHT = 60;

const CORE_PART_IDS = [
  'cpu-8600g',
  'motherboard-asus-prime-a620m-k-csm',
  'memory-gskill-flare-x5-ddr5-6000-2x16gb',
  'storage-wd-black-sn7100-1tb',
  'psu-corsair-rm850x-2024',
];

async function openEditor(app, page, build) {
  await app.launch({ builds: [build] });
  await app.openTab('Builds');
  await page.getByText(build.name ?? 'Build 1').click();
}

async function captureFromHeading(app, page, headingName, name) {
  await app.scrollTo(page.getByRole('heading', { name: headingName }).first());
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, -PINNED_SUMMARY_HEIGHT);
  await app.capture(name);
}

function captureChecks(app, page, name) {
  return captureFromHeading(app, page, app.t('checks.panel.title'), name);
}

function captureAdvisories(app, page, name) {
  return captureFromHeading(app, page, app.t('checks.advisories.title'), name);
}

test('passed checks', async ({ app, page }) => {
  await openEditor(app, page, getSampleBuilds(app.language).gaming);
  await captureChecks(app, page, 'checks-ok');
});

test('a failed check and its fixes', async ({ app, page }) => {
  await openEditor(app, page, getSampleBuilds(app.language).error);
  const socketResult = `${app.t('compatibility.checks.socket.title')}: ${app.t('compatibility.results.fail')}`;
  await app.press(socketResult);
  await expect(page.getByRole('heading', { name: socketResult })).toBeInViewport();
  await app.capture('checks-error');
  await app.press(app.t('checks.fixes.open'));
  await app.capture('fixes-swaps');
});

test('missing parts', async ({ app, page }) => {
  await openEditor(app, page, BUILD_WITH_MISSING_PARTS);
  await captureAdvisories(app, page, 'checks-missing');
});

test('a fit to confirm, and correcting its specs', async ({ app, page }) => {
  const build = createCatalogBuild([
    ...CORE_PART_IDS,
    'case-silverstone-gd10',
    'cooler-corsair-icue-link-titan-420-rx-rgb-black',
  ]);
  await openEditor(app, page, build);
  await app.capture('checks-verdict-to-confirm');
  await captureAdvisories(app, page, 'checks-to-confirm');
  await app.press(new RegExp(`^${app.t('checks.advisories.correctSpecs')}`));
  await app.capture('custom-correct');
});

test('two cards and a line that was not checked', async ({ app, page }) => {
  const { parts } = createCatalogBuild(['gpu-asrock-arc-b580-challenger-oc-12gb', 'cpu-ryzen-7-2700x']);
  const otherItems = [{ name: 'B450M', priceJpy: 8000, uncheckedCategory: 'motherboard' }];
  await openEditor(app, page, { items: [{ part: parts[0], quantity: 2 }, { part: parts[1] }], otherItems });
  await captureAdvisories(app, page, 'checks-unchecked');
});

test('notes and the peak on the power bar', async ({ app, page }) => {
  const build = createCatalogBuild([
    'cpu-14700kf',
    'motherboard-asus-prime-h610m-f-d4-r2-0-csm',
    'memory-sanmax-ddr4-2666-1x16gb-micron',
    'gpu-asus-rtx-5070-dual-oc-12gb',
    'storage-seagate-ironwolf-8tb',
    'psu-corsair-cx650-2023',
    'case-nzxt-h5-flow-2024-black',
    'cooler-deepcool-ak620',
  ]);
  await openEditor(app, page, build);
  await captureChecks(app, page, 'checks-peak');
  await captureAdvisories(app, page, 'checks-notes');
});

test('conflicts and an overloaded power supply', async ({ app, page }) => {
  const build = createCatalogBuild([
    'cpu-9950x',
    'motherboard-gigabyte-b850i-aorus-pro',
    'gpu-msi-rtx-5090-ventus-3x-oc-32gb',
    ...Array(4).fill('storage-wd-black-sn7100-1tb'),
    'psu-gigabyte-p550b',
    'case-nzxt-h2-flow-black',
    'cooler-deepcool-ak620',
  ]);
  await openEditor(app, page, build);
  const topic = app.t('checks.panel.helpTopic', { title: app.t('compatibility.checks.socket.title') });
  await app.press(app.t('editor.help', { topic }));
  await captureChecks(app, page, 'checks-overloaded');
  await captureAdvisories(app, page, 'checks-conflicts');
});

const FIX_BUILDS = {
  'two-steps': createCatalogBuild([
    'cpu-7600',
    'motherboard-asrock-b550-rock-wifi',
    'memory-gskill-aegis-ddr4-3200-2x8gb',
  ]),
  reduction: { ...createCatalogBuild(CORE_PART_IDS), memoryQuantity: 2 },
  caveats: createCatalogBuild(['cpu-ryzen-7-2700x', 'motherboard-asrock-b550-rock-wifi']),
  'picker-only': createCatalogBuild(['cpu-core-i7-7700k', 'motherboard-asus-prime-z390-a']),
};

for (const [name, build] of Object.entries(FIX_BUILDS)) {
  test(`fixes: ${name}`, async ({ app, page }) => {
    await openEditor(app, page, build);
    await app.press(app.t('checks.fixes.open'));
    await app.capture(`fixes-${name}`);
  });
}
