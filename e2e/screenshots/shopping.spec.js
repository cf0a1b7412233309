import { test } from './fixtures';
import { getSampleBuilds } from '../../dev/sampleBuilds';

async function openShoppingList(app, page, build) {
  await app.launch({ builds: [build] });
  await app.openTab('Builds');
  await page.getByText(build.name).click();
  await page
    .getByRole('button', { name: app.t('builds.shopping.open') })
    .first()
    .click();
}

test('a list in progress', async ({ app, page }) => {
  const { name, parts } = getSampleBuilds(app.language).gaming;
  const otherItems = [
    { name: 'Windows 11 Home', priceJpy: 18000 },
    { name: 'P12 PWM', quantity: 3 },
  ];
  await openShoppingList(app, page, { name, parts, otherItems, priceOverrides: { case: 0 } });
  await app.capture('shopping-new');

  await page.getByRole('checkbox').first().click();
  await page
    .getByRole('button', { name: app.t('shopping.note.title') })
    .first()
    .click();
  await page.getByRole('textbox').fill(app.language === 'ja' ? 'ツクモ 秋葉原' : 'Tsukumo Akihabara');
  await app.capture('shopping-note');
  await app.press(app.t('common.save'));
  await app.capture('shopping-noted');
  await page
    .getByRole('button', { name: app.t('shopping.editPrice') })
    .first()
    .click();
  await app.capture('shopping-price');
  await app.press(app.t('common.save'));
  await app.capture('shopping-ticked');

  await app.scrollTo(page.getByText(app.t('shopping.footnote')));
  await app.capture('shopping-end');
});

test('a finished list with a seven-digit total', async ({ app, page }) => {
  const { name, parts } = getSampleBuilds(app.language).gaming;
  await openShoppingList(app, page, {
    name,
    parts,
    priceOverrides: { cpu: 1_400_000 },
    memoryQuantity: 2,
    boughtLineCount: 8,
  });
  await app.capture('shopping-finished');
});

test('a second purchase and free shipping', async ({ app, page }) => {
  const { name, parts } = getSampleBuilds(app.language).gaming;
  const otherItems = [{ name: app.t('editor.otherItems.presets.shipping'), priceJpy: 0 }];
  const memoryParts = parts.filter((part) => part.category === 'memory');
  await openShoppingList(app, page, { name, parts: memoryParts, otherItems, boughtLineCount: 1 });
  await app.press(app.t('common.back'));
  await app.press(app.t('editor.quantity.memory.increase'));
  await app.press(new RegExp(`^${app.t('builds.shopping.open')}`));
  await app.press(new RegExp(`^${app.t('shopping.editPrice')}`));
  await page.getByRole('textbox').fill('49800');
  await app.capture('shopping-added-unit-price');
  await app.press(app.t('common.save'));
  await app.capture('shopping-added-unit');
});
