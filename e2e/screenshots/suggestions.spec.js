import { test } from './fixtures';
import catalogSnapshot from '../../assets/catalog.json';
import { MAX_BUILD_COUNT } from '../../redux/builds/limits';
import { createSavedBuilds, createStorageWithBuilds } from '../../test/storedDataFactories';

async function openSuggestion(app, launchOptions) {
  await app.launch(launchOptions);
  await app.openTab('Builds');
  await app.press(app.t('builds.suggest'));
}

test('budgets and workloads', async ({ app, page }) => {
  const budgetInput = page.getByRole('textbox', { name: app.t('suggestions.budget.label') });

  async function enterBudget(text) {
    await budgetInput.fill(text);
    await budgetInput.blur();
  }

  await openSuggestion(app);
  await app.capture('suggestions-default');

  await app.press(app.t('suggestions.budget.edit', { budget: 250_000 }));
  await budgetInput.fill('250k');
  await app.capture('suggestions-invalid-budget');

  await enterBudget('100000');
  await app.capture('suggestions-below-minimum');

  await app.press(app.t('suggestions.workloads.creative.title'), 'radio');
  await app.press(app.t('suggestions.budget.edit', { budget: 100_000 }));
  await enterBudget('9999999');
  await app.capture('suggestions-highest-budget');

  await app.press(app.t('suggestions.budget.slider'), 'slider');
  await app.scrollTo(page.getByRole('heading', { name: app.t('suggestions.suggestedBuild') }));
  await app.capture('suggestions-unspent');

  await app.press(app.t('suggestions.workloads.everyday.title'), 'radio');
  await app.capture('suggestions-everyday');

  await app.scrollTo(page.getByText(app.t('suggestions.footnote')));
  await app.capture('suggestions-parts');
});

test('no possible build', async ({ app, page }) => {
  const removedIds = catalogSnapshot.parts.filter(({ category }) => category === 'gpu').map(({ id }) => id);
  await page.route('**/catalog/parts*', (route) =>
    route.fulfill({ json: { version: catalogSnapshot.version + 1, parts: [], removedIds } }),
  );

  await openSuggestion(app);
  await app.capture('suggestions-unavailable');
});

test('build limit', async ({ app, page }) => {
  const { values } = createStorageWithBuilds(createSavedBuilds(MAX_BUILD_COUNT));

  await openSuggestion(app, { editStorage: (entries) => Object.assign(entries, Object.fromEntries(values)) });
  await app.press(app.t('suggestions.save'));
  await app.capture('suggestions-build-limit');
});
