import { weakMapMemoize } from '@reduxjs/toolkit';

import { CATEGORIES } from '../catalog/categories';

export function getCatalogPart(item, partsById) {
  const part = partsById.get(item.partId);
  return part?.category === item.slot ? part : undefined;
}

/** Returns the catalog's version of the item's part, or else the copy that the item holds. */
export function getCurrentPart(item, partsById) {
  return getCatalogPart(item, partsById) ?? item.cachedPart ?? item.customPart;
}

export function sortItems(items) {
  return [...items].sort((a, b) => CATEGORIES.indexOf(a.slot) - CATEGORIES.indexOf(b.slot) || a.position - b.position);
}

const resolveItem = weakMapMemoize((item, part, isDiscontinued) => ({
  slot: item.slot,
  position: item.position,
  part,
  quantity: item.quantity,
  priceOverrideJpy: item.priceOverrideJpy,
  addedPriceJpy: item.addedPriceJpy,
  isCustom: Boolean(item.customPart),
  isDiscontinued,
}));

// Returns one array for the same elements, so a catalog update re-evaluates only the builds whose parts it changed.
const internArray = weakMapMemoize((...elements) => elements);

export const resolveItems = weakMapMemoize((items, partsById, removedIds) =>
  internArray(
    ...sortItems(items).map((item) => resolveItem(item, getCurrentPart(item, partsById), removedIds.has(item.partId))),
  ),
);
