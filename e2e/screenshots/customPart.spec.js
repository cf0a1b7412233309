import { test } from './fixtures';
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

test('errors and discarding', async ({ app, page }) => {
  await openNewBuild(app);
  await openForm(app, 'psu');
  await page.getByRole('textbox').last().fill('65');
  await app.press(app.t('customPart.add'));
  await app.capture('custom-errors');
  await app.press(app.t('common.close'));
  await app.capture('custom-discard');
});
