import { expect, test } from '@playwright/test';
import times from 'lodash/times';

import { assembleBuild, findCatalogPart, openTab } from './appActions';
import { getSampleBuilds } from '../dev/sampleBuilds';
import { createStorageEntries } from './support/createStorageEntries';
import { dragBy } from './support/dragBy';

test.beforeEach(({ page }) => page.goto('/'));

test('swiping a card leads to a confirmation that names the build', async ({ page }) => {
  await assembleBuild(page, { CPU: findCatalogPart('cpu') });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await dragBy(page, page.getByText('Build 1'), { deltaX: -180 });
  await page.getByText('Delete', { exact: true }).click();

  await expect(page.getByRole('dialog', { name: 'Delete “Build 1”?' })).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await page.getByRole('button', { name: 'Filters' }).click();

  await dragBy(page, page.getByRole('heading', { name: 'Filters' }), { deltaY: 200 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the parts list keeps its scroll position behind a detail', async ({ page }) => {
  const rowPoint = { x: 200, y: 500 };
  const getRowText = () =>
    page.evaluate(({ x, y }) => document.elementFromPoint(x, y).closest('button')?.textContent ?? '', rowPoint);
  await expect.poll(getRowText).toContain('¥');
  const initialRowText = await getRowText();
  await page.mouse.move(rowPoint.x, rowPoint.y);
  await page.mouse.wheel(0, 300);
  await expect.poll(getRowText).not.toBe(initialRowText);
  const scrolledRowText = await getRowText();

  await page.mouse.click(rowPoint.x, rowPoint.y);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(getRowText).toBe(scrolledRowText);
});

test('the total stays in view at the end of the editor', async ({ page }) => {
  await assembleBuild(page, { CPU: findCatalogPart('cpu') });

  await page.getByRole('button', { name: 'Shopping list' }).scrollIntoViewIfNeeded();

  await expect(page.getByText('Reference total')).not.toBeInViewport();
  await expect(page.getByText('Incomplete').last()).toBeInViewport();
});

test('the memory stepper stays under the finger when a warning appears above it', async ({ page }) => {
  const builds = [{ ...getSampleBuilds('en').gaming, name: 'PC', memoryQuantity: 2 }];
  await page.evaluate((entries) => Object.assign(localStorage, entries), await createStorageEntries({ builds }));
  await page.reload();
  await openTab(page, 'Builds');
  await page.getByText('PC', { exact: true }).click();
  const increaseButton = page.getByRole('button', { name: 'More memory kits' });
  await increaseButton.click({ trial: true });
  const { x, y, width, height } = await increaseButton.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2, { delay: 150 });

  await expect(page.getByLabel('3 kits')).toBeVisible();
  await expect.poll(async () => (await increaseButton.boundingBox()).y).toBeCloseTo(y, -1);
});

test('a card stays in view when its new name sorts it to the end', async ({ page }) => {
  const builds = times(12, (index) => ({ name: `PC ${index + 1}` }));
  await page.evaluate((entries) => Object.assign(localStorage, entries), await createStorageEntries({ builds }));
  await page.reload();
  await openTab(page, 'Builds');
  await page.getByRole('button', { name: 'Sort builds: Recent' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();

  await page.getByRole('button', { name: 'Actions for PC 1', exact: true }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox').fill('Workstation');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Workstation')).toBeInViewport();
});
