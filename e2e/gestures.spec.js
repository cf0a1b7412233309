import { expect, test } from '@playwright/test';

import { assembleBuild, findCatalogPart } from './appActions';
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
