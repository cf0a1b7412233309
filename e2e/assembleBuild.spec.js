import { expect, test } from '@playwright/test';

import { assembleBuild, findCatalogPart, getItemRow, openFirstBuild } from './appActions';

const cpu = findCatalogPart('cpu', (specs) => specs.socket === 'AM5');
const motherboard = findCatalogPart('motherboard', (specs) => specs.socket === 'LGA1700');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await assembleBuild(page, { CPU: cpu, Motherboard: motherboard });
});

test('explains why the socket check fails', async ({ page }) => {
  await page.getByRole('button', { name: 'CPU socket: Fail' }).click();

  await expect(page.getByText('the CPU is AM5 and the board is LGA1700')).toBeInViewport();
});

test('keeps the build after a restart', async ({ page }) => {
  await page.reload();
  await openFirstBuild(page);

  await expect(getItemRow(page, 'CPU', cpu)).toBeVisible();
  await expect(getItemRow(page, 'Motherboard', motherboard)).toBeVisible();
});
