import times from 'lodash/times';

import { test } from './fixtures';
import { getSampleBuilds } from '../../dev/sampleBuilds';
import { getBuildKey, serializeBuild } from '../../redux/builds/storedBuild';
import { createSavedBuild } from '../../test/storedDataFactories';

const LONG_NAMES = {
  en: 'Workstation for VR, streaming and 4K RAW',
  ja: '配信も動画編集も生成AIもこれ一台でこなしたい欲張りな書斎用ワークステーション改',
};
const OTHER_ITEM_NAMES = {
  en: ['Windows 11 Home', 'Case fan', 'Thermal paste', '27-inch monitor with an arm', 'Shipping'],
  ja: ['Windows 11 Home', 'ケースファン', 'CPUグリス', '27インチモニター（アーム付き）', '送料'],
};

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function openShareSheet(app, page, build) {
  const savedBuild = createSavedBuild(build);
  await app.launch({
    editStorage: (entries) => Object.assign(entries, { [getBuildKey(savedBuild.id)]: serializeBuild(savedBuild) }),
  });
  await app.openTab('Builds');
  await page.getByText(build.name).click();
  await app.press(app.t('share.actions.share'));
}

/** Captures the preview, and saves the PNG that the app shares. */
async function captureImage(app, page, name) {
  await app.press(app.t('share.formats.image'), 'radio');
  await app.capture(name);
  const downloadPromise = page.waitForEvent('download');
  await app.press(app.t('share.actions.image'));
  await (await downloadPromise).saveAs(app.getScreenshotPath(`${name}-png`));
}

function editParts(parts, fieldsByCategory) {
  return parts.map((part) => ({ part, ...fieldsByCategory[part.category] }));
}

test('both formats and the outcomes of sharing', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.share = () => Promise.reject(new Error('navigator.share is unavailable'));
  });
  await openShareSheet(app, page, getSampleBuilds(app.language).gaming);
  await app.capture('share-full');

  await app.press(app.t('share.formats.short'), 'radio');
  await app.capture('share-short');

  await app.press(app.t('share.actions.copy'));
  await app.capture('share-copied');

  await app.press(app.t('share.actions.shareLabel'));
  await app.capture('share-failed');
});

test('a build with problems and entered prices', async ({ app, page }) => {
  const { name, parts } = getSampleBuilds(app.language).error;
  const newItems = editParts(parts, {
    memory: { quantity: 2 },
    gpu: { priceOverrideJpy: 198000 },
    case: { priceOverrideJpy: 0 },
  });
  const otherItems = [{ name: 'Windows 11 Home', priceJpy: 17800 }];
  await openShareSheet(app, page, { name, newItems, otherItems });
  await app.capture('share-problems');
  await captureImage(app, page, 'share-image-problems');
});

test('the image of a white build', async ({ app, page }) => {
  await openShareSheet(app, page, getSampleBuilds(app.language).white);
  await captureImage(app, page, 'share-image');
});

test('the longest name, two cards and 20 other items', async ({ app, page }) => {
  const names = OTHER_ITEM_NAMES[app.language];
  await openShareSheet(app, page, {
    name: LONG_NAMES[app.language],
    newItems: editParts(getSampleBuilds(app.language).gaming.parts, { gpu: { quantity: 2, priceOverrideJpy: 398000 } }),
    otherItems: times(20, (index) => ({
      name: names[index % names.length],
      priceJpy: [17800, 1480, null, 42800, 0, 980][index % 6],
      quantity: index % 5 === 1 ? 3 : 1,
    })),
  });
  await app.press(app.t('share.formats.short'), 'radio');
  await app.capture('share-short-omitted');
  await captureImage(app, page, 'share-image-extreme');
});

test('an empty build', async ({ app, page }) => {
  await openShareSheet(app, page, { name: getSampleBuilds(app.language).error.name });
  await app.capture('share-empty');
});
