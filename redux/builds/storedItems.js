import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { findItem, getNextPosition, putItem, updateItem } from './buildItems';
import { getMaxQuantity, MAX_DRIVE_COUNT, MAX_OTHER_ITEM_NAME_LENGTH } from './limits';
import { countBoughtUnits, slicePurchases } from './purchases';
import { changeOwned, changePrice, changeQuantity, isFullyOwned, NEW_LINE_FIELDS } from './storedLines';
import { truncateText } from './userText';

export function getItemPartId(item) {
  return item.partId ?? item.customPart.id;
}

/** Returns the address that a part takes, which leaves no gap between drives, or null when no drive fits. */
export function resolveAddress(items, slot, requestedPosition) {
  const position = Math.min(requestedPosition ?? Infinity, getNextPosition(items, slot));
  return position < MAX_DRIVE_COUNT ? { slot, position } : null;
}

/** Choosing the part that is already at the address changes nothing. */
export function putCatalogPart(items, part, position) {
  const address = resolveAddress(items, part.category, position);
  if (!address || findItem(items, address)?.partId === part.id) {
    return items;
  }
  return putItem(items, {
    ...address,
    ...NEW_LINE_FIELDS,
    addedPriceJpy: part.priceJpy,
    partId: part.id,
    cachedPart: part,
  });
}

/** A custom part has no reference price: its `priceJpy` is stored as the item's entered price. */
export function changeCustomPart(item, customPart) {
  const customItem = {
    ...omit(item, ['partId', 'cachedPart']),
    addedPriceJpy: null,
    customPart: { ...customPart, priceJpy: null },
  };
  return changePrice(customItem, customPart.priceJpy);
}

export function putCustomPart(items, customPart, position) {
  const address = resolveAddress(items, customPart.category, position);
  if (!address) {
    return items;
  }
  const nextItems = putItem(items, { ...address, ...NEW_LINE_FIELDS });
  return updateItem(nextItems, address, (item) => changeCustomPart(item, customPart));
}

/** Returns `item` with the quantity, price, marks and note of `line`, as far as its slot allows. */
function copyLineFields(item, line) {
  const copiedItem = { ...item, ...pick(line, Object.keys(NEW_LINE_FIELDS)) };
  return changeQuantity(copiedItem, Math.min(line.quantity, getMaxQuantity(item.slot)));
}

/**
 * Moves the units of the other item `otherItemId`, if there is one, to the item at `address`, with their price, marks
 * and note. Units that the slot cannot hold stay an other item. Returns `{ items, otherItems }`.
 */
export function mergeOtherItem({ items, otherItems }, otherItemId, address) {
  const otherItem = otherItems.find(({ id }) => id === otherItemId);
  if (!otherItem) {
    return { items, otherItems };
  }
  const item = copyLineFields(findItem(items, address), otherItem);
  const remainder = {
    ...otherItem,
    quantity: otherItem.quantity - item.quantity,
    ownedQuantity: otherItem.ownedQuantity - item.ownedQuantity,
    purchases: slicePurchases(otherItem.purchases, countBoughtUnits(item)),
  };
  return {
    items: updateItem(items, address, () => item),
    otherItems: otherItems.map((line) => (line === otherItem ? remainder : line)).filter((line) => line.quantity > 0),
  };
}

/** Adds an entry of `createBuild`'s `items`. A fifth drive is ignored. */
export function addItem(items, { part, quantity = 1, ownedQuantity = 0, priceOverrideJpy = null, isCustom = false }) {
  const address = resolveAddress(items, part.category);
  if (!address) {
    return items;
  }
  const priceJpy = priceOverrideJpy ?? (isCustom ? part.priceJpy : null);
  const nextItems = isCustom ? putCustomPart(items, { ...part, priceJpy: null }) : putCatalogPart(items, part);
  return updateItem(nextItems, address, (item) =>
    changePrice(changeQuantity({ ...item, ownedQuantity }, quantity), priceJpy),
  );
}

export function changeOtherItem(otherItem, { name, priceJpy = null, quantity = 1 }) {
  const renamedItem = { ...otherItem, name: truncateText(name, MAX_OTHER_ITEM_NAME_LENGTH) };
  const purchasableItem = isFullyOwned(otherItem) ? changeOwned(renamedItem, false) : renamedItem;
  // Units are added before and removed after the change of price, so that `priceJpy` reaches no earlier purchase.
  const enlargedItem = changeQuantity(purchasableItem, Math.max(quantity, otherItem.quantity));
  return changeQuantity(changePrice(enlargedItem, priceJpy), quantity);
}

export function createOtherItem({ id, uncheckedCategory = null, ownedQuantity = 0, quantity = 1, ...fields }) {
  const otherItem = { id, ...NEW_LINE_FIELDS, quantity, ownedQuantity, uncheckedCategory };
  return changeOtherItem(otherItem, { ...fields, quantity });
}
