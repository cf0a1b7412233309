import catalogSnapshot from '../assets/catalog.json';

/** Finds a priced part by its specs, so that no test depends on an id or a price in the snapshot. */
export function findCatalogPart(category, matchesSpecs = () => true) {
  return catalogSnapshot.parts.find(
    (part) => part.category === category && part.priceJpy !== null && matchesSpecs(part.specs),
  );
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Builds a PC from `{ 'Slot title': part }` and leaves its editor open. */
export async function assembleBuild(page, partsBySlotTitle) {
  await openTab(page, 'Builds');
  await page.getByRole('button', { name: 'New build' }).first().click();

  for (const [slotTitle, part] of Object.entries(partsBySlotTitle)) {
    await page.getByRole('button', { name: `${slotTitle}: Choose…` }).click();
    await page.getByRole('checkbox', { name: 'Compatible only' }).uncheck();
    await page.getByRole('searchbox', { name: 'Search parts' }).fill(`${part.maker} ${part.name}`);
    await page.getByRole('button', { name: `Choose ${part.name}`, exact: true }).click();
  }
}

export async function openFirstBuild(page) {
  await openTab(page, 'Builds');
  await page.getByRole('button', { name: /^Build 1,/ }).click();
}

export function getItemRow(page, slotTitle, part) {
  return page.getByRole('button', { name: `${slotTitle}: ${part.name},` });
}
