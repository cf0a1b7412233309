import { BUILD_WITH_MISSING_PARTS, createCatalogBuild, getLongestBuild } from './extremeBuilds';
import { test } from './fixtures';
import { getSampleBuilds } from '../../dev/sampleBuilds';
import { dragBy } from '../support/dragBy';

test('empty list and new build', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Builds');
  await app.capture('builds-empty');

  await app.press(app.t('builds.newBuild'));
  await app.press(app.t('editor.help', { topic: app.t('common.categories.cpu') }));
  await app.capture('editor-empty');
  await app.scrollTo(page.getByRole('heading', { name: app.t('checks.panel.title') }));
  await app.capture('editor-empty-checks');
});

test('list and actions', async ({ app, page }) => {
  const { gaming, white, warning, error, shopping } = getSampleBuilds(app.language);
  await app.launch({
    builds: [error, warning, { ...white, inCompare: true }, shopping, { ...gaming, inCompare: true }],
  });
  await app.openTab('Builds');
  await app.capture('builds-list');

  await app.press(`${app.t('builds.sort.title')}: ${app.t('builds.sort.date')}`);
  await app.capture('builds-sort');
  await app.press(app.t('common.close'));

  await app.press(app.t('builds.actions.open', { name: gaming.name }));
  await app.capture('builds-menu');
  await app.press(app.t('builds.actions.rename'));
  await page.getByRole('textbox').fill(' ');
  await app.press(app.t('common.save'));
  await app.capture('builds-rename-error');
  await app.press(app.t('common.cancel'));

  await dragBy(page, page.getByText(gaming.name), { deltaX: -160 });
  await app.capture('builds-swipe');
  await page.getByText(app.t('common.delete'), { exact: true }).first().click();
  await app.capture('builds-delete');
  await app.press(app.t('common.delete'));
  await app.capture('builds-deleted');
});

test('longest texts and the remaining statuses', async ({ app }) => {
  await app.launch({
    builds: [{}, createCatalogBuild(['cpu-7600']), BUILD_WITH_MISSING_PARTS, getLongestBuild(app.language)],
  });
  await app.openTab('Builds');
  await app.capture('builds-longest');
});
