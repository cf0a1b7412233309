import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect, test } from '@playwright/test';

import { findCatalogPart, openTab } from './appActions';
import { runOperatorCommand } from './support/catalogOperator';

const JAN_CODE = '2000000000015';

/** Runs the operator's daily commands against a stand-in for Yahoo! Shopping that has one listing. */
async function publishListing(part, priceJpy) {
  const janTablePath = test.info().outputPath('jan_codes.csv');
  const priceFilePath = test.info().outputPath('prices.csv');
  writeFileSync(janTablePath, `id,jan\n${part.id},${JAN_CODE}\n`);

  const standIn = spawn('.venv/bin/python', ['-m', 'dev.yahoo_stand_in', JAN_CODE, priceJpy], {
    cwd: path.join(__dirname, '../server'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const [url] = await once(createInterface(standIn.stdout), 'line');
    runOperatorCommand(['fetch-prices', priceFilePath, '--jan-table', janTablePath], {
      YAHOO_API_URL: url,
      YAHOO_CLIENT_ID: 'test-client-id',
    });
  } finally {
    standIn.kill();
  }
  runOperatorCommand(['import-prices', priceFilePath]);
}

test('the app shows a price from the feed, and the credit that it requires', async ({ page }) => {
  const psu = findCatalogPart('psu');
  const priceJpy = psu.priceJpy + 123;
  await publishListing(psu, priceJpy);

  await page.goto('/');
  await openTab(page, 'Parts');
  await page.getByRole('searchbox', { name: 'Search parts' }).fill(`${psu.maker} ${psu.name}`);
  await expect(page.getByText(`¥${priceJpy.toLocaleString('en')}`)).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'About Kumiki' }).click();
  await expect(page.getByRole('link', { name: 'Webサービス by Yahoo! JAPAN' })).toBeVisible();
});
