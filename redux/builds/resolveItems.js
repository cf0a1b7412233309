import { weakMapMemoize } from '@reduxjs/toolkit';

import { getCurrentPart } from './currentPart';
import { CATEGORIES } from '../catalog/categories';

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
