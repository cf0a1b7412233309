import { test } from './fixtures';
import { getSampleBuilds } from '../../dev/sampleBuilds';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function openShareSheet(app, page, build) {
  await app.launch({ builds: [build] });
  await app.openTab('Builds');
  await page.getByText(build.name).click();
  await app.press(app.t('share.actions.share'));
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
  const build = { ...getSampleBuilds(app.language).error, memoryQuantity: 2, priceOverrides: { gpu: 198000, case: 0 } };
  await openShareSheet(app, page, build);
  await app.capture('share-problems');
});

test('an empty build', async ({ app, page }) => {
  await openShareSheet(app, page, { name: getSampleBuilds(app.language).error.name });
  await app.capture('share-empty');
});
