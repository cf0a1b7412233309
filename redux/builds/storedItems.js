import { findItem, getNextPosition, putItem } from './buildItems';
import { MAX_DRIVE_COUNT } from './limits';

/** Returns the address that a part takes, which leaves no gap between drives, or null when no drive fits. */
function resolveAddress(items, slot, requestedPosition) {
  const position = Math.min(requestedPosition ?? Infinity, getNextPosition(items, slot));
  return position < MAX_DRIVE_COUNT ? { slot, position } : null;
}

/** Choosing the part that is already at the address keeps its prices. */
export function putCatalogPart(items, part, position) {
  const address = resolveAddress(items, part.category, position);
  if (!address || findItem(items, address)?.partId === part.id) {
    return items;
  }
  return putItem(items, {
    ...address,
    priceOverrideJpy: null,
    addedPriceJpy: part.priceJpy,
    partId: part.id,
    cachedPart: part,
  });
}

/** Editing the custom part that is already at the address keeps its `priceOverrideJpy`. */
export function putCustomPart(items, customPart, position) {
  const address = resolveAddress(items, customPart.category, position);
  if (!address) {
    return items;
  }
  const previousItem = findItem(items, address);
  const priceOverrideJpy = previousItem?.customPart?.id === customPart.id ? previousItem.priceOverrideJpy : null;
  return putItem(items, { ...address, priceOverrideJpy, addedPriceJpy: customPart.priceJpy, customPart });
}

export function patchItem(items, address, changes) {
  const targetItem = findItem(items, address);
  return items.map((item) => (item === targetItem ? { ...item, ...changes } : item));
}
