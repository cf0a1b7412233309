import { test } from './fixtures';
import { getCatalogPart, getSampleBuilds } from '../../dev/sampleBuilds';

const LONG_NAMES = {
  en: [
    'Living-room 4K gaming and streaming rig!',
    'W'.repeat(40),
    'Quiet workstation for video editing 2027',
    '{{total}} <b>$t(x) 🎮 my very first PC!!!',
  ],
  ja: [
    'リビングで4Kゲームも配信も快適に楽しむための静音ハイエンド構成（最終候補その1）',
    '組'.repeat(40),
    '動画編集と3DCGレンダリング用のワークステーション、予算を少しだけ超えている案',
    '{{total}} <b>$t(x) 🎮 はじめての自作パソコンを作ってみる案',
  ],
};

function markCompared(builds) {
  return builds.map((build) => ({ ...build, inCompare: true }));
}

async function openCompare(app, builds) {
  await app.launch({ builds });
  await app.openTab('Compare');
}

async function scrollBy(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('no builds', async ({ app }) => {
  await openCompare(app, []);
  await app.capture('compare-no-builds');
});

test('one build', async ({ app }) => {
  await openCompare(app, [getSampleBuilds(app.language).gaming]);
  await app.capture('compare-one-build');
});

test('picking builds', async ({ app, page }) => {
  const samples = getSampleBuilds(app.language);
  await openCompare(app, Object.values(samples));
  await page.getByRole('checkbox', { name: samples.gaming.name }).click();
  await app.capture('compare-picker');

  await page.getByRole('checkbox', { name: samples.white.name }).click();
  await app.capture('compare-two');

  await app.press(app.t('compare.edit', { selectedCount: 2, limit: 4 }));
  await app.capture('compare-picker-sheet');

  await page.getByRole('checkbox', { name: samples.warning.name }).click();
  await app.press(app.t('common.done'));
  await app.capture('compare-three');
  await scrollBy(page, 560);
  await app.capture('compare-three-parts');
});

test('four builds with the longest names and seven-digit totals', async ({ app, page }) => {
  const samples = getSampleBuilds(app.language);
  const builds = Object.values(samples).map((build, index) => ({
    ...build,
    name: LONG_NAMES[app.language][index],
    memoryQuantity: 2,
    priceOverrides: { gpu: 1_600_000, case: 0 },
  }));
  await openCompare(app, [...markCompared(builds), samples.white]);
  await app.capture('compare-four');
  await scrollBy(page, 470);
  await app.capture('compare-four-status');
  await scrollBy(page, 420);
  await app.capture('compare-four-parts');

  await app.press(app.t('compare.edit', { selectedCount: 4, limit: 4 }));
  await app.capture('compare-picker-full');
  await page.getByRole('checkbox', { name: samples.white.name }).click();
  await app.capture('compare-limit');
});

test('empty and unfinished builds', async ({ app, page }) => {
  const { gaming, white, error } = getSampleBuilds(app.language);
  const coreParts = gaming.parts.filter(({ category }) => !['gpu', 'storage', 'cooler'].includes(category));
  await openCompare(
    app,
    markCompared([
      { name: gaming.name, parts: coreParts },
      { name: white.name, parts: [getCatalogPart('gpu-asus-rx-9060-xt-dual-white-16gb')] },
      { name: error.name },
    ]),
  );
  await app.capture('compare-unfinished');
  await scrollBy(page, 470);
  await app.capture('compare-unfinished-status');
});

test('unpriced parts, other items and fits to confirm', async ({ app, page }) => {
  const { gaming, white, warning } = getSampleBuilds(app.language);
  const replacePart = (build, part) => [...build.parts.filter(({ category }) => category !== part.category), part];
  await openCompare(
    app,
    markCompared([
      { ...gaming, otherItems: [{ name: 'Windows 11 Home', priceJpy: 18000 }] },
      {
        name: white.name,
        parts: replacePart(white, getCatalogPart('gpu-asus-geforce-rtx-4060-ti-rog-strix-gaming-oc-16gb')),
        otherItems: [{ name: 'Kingston SSD', uncheckedCategory: 'storage' }],
      },
      {
        name: warning.name,
        parts: gaming.parts.filter(({ category }) => category !== 'gpu'),
        priceOverrides: { cpu: 200_000 },
      },
    ]),
  );
  await app.capture('compare-no-best');
  await scrollBy(page, 520);
  await app.capture('compare-indexes');
  await scrollBy(page, 5000);
  await app.capture('compare-other-items');
});

test('identical builds', async ({ app, page }) => {
  const { gaming } = getSampleBuilds(app.language);
  await openCompare(app, markCompared([gaming, { ...gaming, name: gaming.name + app.t('builds.duplicateSuffix') }]));
  await app.press(app.t('compare.parts.differencesOnly'), 'switch');
  await scrollBy(page, 560);
  await app.capture('compare-no-differences');
});
