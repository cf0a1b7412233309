import { weakMapMemoize } from '@reduxjs/toolkit';

import { getCurrentPart } from './currentPart';
import { countBoughtUnits } from './purchases';
import { countUnitsToBuy, isFullyOwned } from './storedLines';
import { CATEGORIES } from '../catalog/categories';

function sortItems(items) {
  return [...items].sort((a, b) => CATEGORIES.indexOf(a.slot) - CATEGORIES.indexOf(b.slot) || a.position - b.position);
}

/** Returns 0 for a fully owned line, or else the entered price. */
function getUserPriceJpy(line) {
  return isFullyOwned(line) ? 0 : line.enteredPriceJpy;
}

function resolveLineFields(line) {
  const { quantity, ownedQuantity, purchases, shopNote } = line;
  const isBought = purchases.length > 0 && countUnitsToBuy(line) === 0;
  return { quantity, ownedQuantity, purchases, boughtQuantity: countBoughtUnits(line), isBought, shopNote };
}

const resolveItem = weakMapMemoize((item, part, isDiscontinued) => ({
  slot: item.slot,
  position: item.position,
  part: item.customPart ? { ...part, priceJpy: getUserPriceJpy(item) } : part,
  ...resolveLineFields(item),
  priceOverrideJpy: getUserPriceJpy(item),
  addedPriceJpy: item.addedPriceJpy,
  isCustom: Boolean(item.customPart),
  isDiscontinued,
}));

const resolveOtherItem = weakMapMemoize((otherItem) => ({
  id: otherItem.id,
  name: otherItem.name,
  priceJpy: getUserPriceJpy(otherItem),
  ...resolveLineFields(otherItem),
  uncheckedCategory: otherItem.uncheckedCategory,
}));

// Returns one array for the same elements, so a catalog update re-evaluates only the builds whose parts it changed.
const internArray = weakMapMemoize((...elements) => elements);

export const resolveItems = weakMapMemoize((items, partsById, removedIds) =>
  internArray(
    ...sortItems(items).map((item) => resolveItem(item, getCurrentPart(item, partsById), removedIds.has(item.partId))),
  ),
);

export const resolveOtherItems = weakMapMemoize((otherItems) => otherItems.map(resolveOtherItem));
