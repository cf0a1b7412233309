import { test } from './fixtures';
import catalogSnapshot from '../../assets/catalog.json';
import { createCatalogResponse } from '../support/catalogResponse';

test('a part that is removed while its detail is open', async ({ app, page }) => {
  const [part] = catalogSnapshot.parts;
  const syncRoute = Promise.withResolvers();
  await page.route('**/catalog/parts*', syncRoute.resolve);
  await app.launch();
  await page.getByRole('searchbox').fill(part.name);
  await page.getByText(part.name, { exact: true }).click();

  const route = await syncRoute.promise;
  await route.fulfill({ json: createCatalogResponse({ removedIds: [part.id] }) });
  await app.capture('parts-detail-removed');
});

test('a screen that throws', async ({ app, page }) => {
  await app.launch();
  // Expo's development overlay would cover the error screen.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await page.evaluate(() => {
    // Only Settings formats a time of day, which it does while it renders.
    delete Date.prototype.getHours;
  });
  await app.openTab('Settings');

  await page.getByText(app.t('common.crash.title')).waitFor();
  await app.capture('error-screen');
  app.consoleProblems.length = 0;
});
