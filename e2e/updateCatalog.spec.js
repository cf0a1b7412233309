import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { assembleBuild, findCatalogPart, getItemRow, openFirstBuild, openTab } from './appActions';

const cpu = findCatalogPart('cpu', (specs) => specs.socket === 'AM4');
const memory = findCatalogPart('memory', (specs) => specs.type === 'DDR4');

function runOperatorCommand(...commandArguments) {
  execFileSync('.venv/bin/python', ['-m', 'app', ...commandArguments], {
    cwd: path.join(__dirname, '../server'),
    env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL },
  });
}

test('a saved build shows the price change and the removal that the operator made', async ({ page }, testInfo) => {
  const launchSync = page.waitForResponse('**/catalog/parts?*');
  await page.goto('/');
  await launchSync;
  await assembleBuild(page, { CPU: cpu, Memory: memory });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  const newPriceJpy = cpu.priceJpy + 1000;
  const priceFilePath = testInfo.outputPath('prices.csv');
  writeFileSync(priceFilePath, `id,price,date\n${cpu.id},${newPriceJpy},${cpu.priceDate}\n`);
  runOperatorCommand('import-prices', priceFilePath);
  runOperatorCommand('remove-parts', memory.id);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Update catalog now' }).click();
  await expect(page.getByText('2 parts updated')).toBeVisible();

  await openFirstBuild(page);
  await expect(getItemRow(page, 'CPU', cpu)).toContainText(`¥${newPriceJpy.toLocaleString('en')}`);
  await expect(getItemRow(page, 'Memory', memory)).toContainText('Discontinued');
});
