import { readFile } from 'node:fs/promises';

import { test } from './fixtures';
import catalogSnapshot from '../../assets/catalog.json';
import { getSampleBuilds } from '../../dev/sampleBuilds';
import { createBackupText, createSavedBuild } from '../../test/storedDataFactories';
import { createCatalogResponse } from '../support/catalogResponse';

const CATALOG_URL_PATTERN = '**/catalog/parts*';

async function chooseBackupFile(app, page, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press(app.t('settings.backup.restore')),
  ]);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  await page.getByRole('dialog').waitFor();
}

test('catalog update', async ({ app, page }) => {
  const updateTitle = app.t('settings.catalog.update');
  await page.route(CATALOG_URL_PATTERN, (route) => route.abort());
  await app.launch();
  await app.capture('settings-notice-sync');
  await app.press(app.t('common.retry'));
  await app.capture('settings-notice-sync-retry-failed');
  await app.openTab('Settings');
  await app.press(updateTitle);
  await app.capture('settings-update-failed');

  const response = Promise.withResolvers();
  await page.route(CATALOG_URL_PATTERN, async (route) => route.fulfill({ json: await response.promise }));
  await app.press(updateTitle);
  await app.capture('settings-updating');
  const removedIds = catalogSnapshot.parts.slice(0, 12).map((part) => part.id);
  response.resolve(createCatalogResponse({ removedIds }));
  await app.capture('settings-updated');
  await app.press(updateTitle);
  await app.capture('settings-up-to-date');

  const parts = [catalogSnapshot.parts[0], { id: 'fan-of-a-later-release', category: 'fan' }];
  await page.route(CATALOG_URL_PATTERN, (route) => route.fulfill({ json: createCatalogResponse({ parts }) }));
  await app.press(updateTitle);
  await app.capture('settings-update-skipped');
});

test('about', async ({ app, page }) => {
  // The widest date and time.
  await page.clock.setSystemTime('2027-12-28T20:48:00+09:00');
  await app.launch();
  await app.openTab('Settings');
  await app.capture('settings');
  await app.press(app.t('settings.about.open'));
  await app.capture('settings-about');
  for (const sectionName of ['estimates', 'credits']) {
    await app.scrollTo(page.getByRole('heading', { name: app.t(`settings.about.sections.${sectionName}`) }));
    await app.capture(`settings-about-${sectionName}`);
  }
  await app.scrollTo(page.getByText(app.t('settings.about.entries.icons.text')));
  await app.capture('settings-about-end');
  await app.press(app.t('common.back'));
  await app.press(app.t('settings.backup.export'));
  await app.capture('settings-backup-nothing-to-export');
});

test('backup', async ({ app, page }) => {
  const { gaming, ...otherSamples } = getSampleBuilds(app.language);
  await app.launch({ builds: [gaming] });
  await app.openTab('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(app.t('settings.backup.export'))]);
  const exportedText = await readFile(await download.path(), 'utf8');

  const textsByState = { 'all-saved': exportedText, truncated: exportedText.slice(0, 200), 'wrong-file': 'id,price' };
  for (const [stateName, text] of Object.entries(textsByState)) {
    await chooseBackupFile(app, page, text);
    await app.capture(`settings-backup-${stateName}`);
    await app.press(app.t('common.close'));
  }

  const newBuilds = Object.values(otherSamples).flatMap(({ name, parts }) => [
    createSavedBuild({ name, parts }),
    createSavedBuild({ name: name.padEnd(40, name), parts }),
  ]);
  await chooseBackupFile(app, page, createBackupText([...JSON.parse(exportedText).builds, ...newBuilds]));
  await app.capture('settings-backup-confirm');
  await app.press(app.t('settings.backup.confirm'));
  await app.capture('settings-backup-restored');
});

test('storage notices', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'builds/failing') {
        throw new Error(`Injected read failure: key=${key}`);
      }
      return getItem.call(this, key);
    };
  });
  await app.launch({
    builds: [getSampleBuilds(app.language).gaming],
    editStorage: (entries) =>
      Object.assign(entries, { 'builds/corrupt': '{', 'builds/newer': '{"formatVersion":99}', 'builds/failing': '{}' }),
  });
  await app.openTab('Builds');
  await app.capture('settings-notice-unreadable');
  await app.openTab('Settings');
  await app.press(app.t('settings.backup.export'));
  await app.capture('settings-backup-partial');
});

test('failed save', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected write failure');
    };
  });
  await page.getByRole('radio', { checked: true }).click();
  await app.press(app.t('common.retry'));
  await app.capture('settings-notice-save-failed');
  await app.press(app.t('settings.catalog.update'));
  await app.capture('settings-update-not-stored');
});
