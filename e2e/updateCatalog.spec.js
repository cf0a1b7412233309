import { expect, test } from '@playwright/test';

import { assembleBuild, findCatalogPart, getItemRow, openFirstBuild, openTab } from './appActions';
import { dumpDatabase, importPrice, restoreDatabase, runOperatorCommand } from './support/catalogOperator';

// The tests share one database, so each changes parts of its own.

async function launchWithBuild(page, partsBySlotTitle) {
  const launchSync = page.waitForResponse('**/catalog/parts?*');
  await page.goto('/');
  await launchSync;
  await assembleBuild(page, partsBySlotTitle);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Settings');
}

async function updateCatalog(page, expectedResultText) {
  await page.getByRole('button', { name: 'Update catalog now' }).click();
  await expect(page.getByText(expectedResultText)).toBeVisible();
}

function formatPrice(priceJpy) {
  return `¥${priceJpy.toLocaleString('en')}`;
}

test('a saved build shows the price change and the removal that the operator made', async ({ page }) => {
  const cpu = findCatalogPart('cpu', (specs) => specs.socket === 'AM4');
  const memory = findCatalogPart('memory', (specs) => specs.type === 'DDR4');
  await launchWithBuild(page, { CPU: cpu, Memory: memory });

  importPrice(cpu, cpu.priceJpy + 1000);
  runOperatorCommand(['remove-parts', memory.id]);
  await updateCatalog(page, '2 parts updated');

  await openFirstBuild(page);
  await expect(getItemRow(page, 'CPU', cpu)).toContainText(formatPrice(cpu.priceJpy + 1000));
  await expect(getItemRow(page, 'Memory', memory)).toContainText('Discontinued');
});

test('one sync after a database restore gives a saved build the server’s prices', async ({ page }) => {
  const cpu = findCatalogPart('cpu', (specs) => specs.socket === 'LGA1700');
  const memory = findCatalogPart('memory', (specs) => specs.type === 'DDR5');
  await launchWithBuild(page, { CPU: cpu, Memory: memory });
  const dumpPath = dumpDatabase();
  importPrice(cpu, cpu.priceJpy + 1000);
  await updateCatalog(page, '1 part updated');

  restoreDatabase(dumpPath);
  importPrice(memory, memory.priceJpy + 1000);
  await updateCatalog(page, '2 parts updated');

  await page.reload();
  await openFirstBuild(page);
  await expect(getItemRow(page, 'CPU', cpu)).toContainText(formatPrice(cpu.priceJpy));
  await expect(getItemRow(page, 'Memory', memory)).toContainText(formatPrice(memory.priceJpy + 1000));
});
