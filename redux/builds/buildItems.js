import { getMaxQuantity } from './limits';

// An item is addressed by `{ slot, position }`. `position` orders the drives and is 0 in every other slot.

export function findItem(items, { slot, position }) {
  return items.find((item) => item.slot === slot && item.position === position);
}

export function countSlotItems(items, slot) {
  return items.filter((item) => item.slot === slot).length;
}

/** Returns the position that a newly added part takes: after the last drive, or 0 in any other slot. */
export function getNextPosition(items, slot) {
  return slot === 'storage' ? countSlotItems(items, slot) : 0;
}

/** Returns the quantity of a part that replaces `item`, which is undefined at an empty address. */
export function getReplacementQuantity(item) {
  return item?.quantity ?? 1;
}

/** Returns the quantity of a part chosen for `slot`: that of the `otherItem` it takes over, else of `currentItem`. */
export function getChosenQuantity(slot, { currentItem, otherItem }) {
  return otherItem ? Math.min(otherItem.quantity, getMaxQuantity(slot)) : getReplacementQuantity(currentItem);
}

/** Returns `items` with `newItem` at its address. Only the quantity of a replaced item carries over. */
export function putItem(items, newItem) {
  const replacedItem = findItem(items, newItem);
  const addedItem = { ...newItem, quantity: getReplacementQuantity(replacedItem) };
  return replacedItem ? items.map((item) => (item === replacedItem ? addedItem : item)) : [...items, addedItem];
}

/** Returns `items` with `applyEdit(item)` in place of the item at `address`, if there is one. */
export function updateItem(items, address, applyEdit) {
  const targetItem = findItem(items, address);
  return items.map((item) => (item === targetItem ? applyEdit(item) : item));
}

function shiftPositions(items, { slot, position }, offset) {
  return items.map((item) =>
    item.slot === slot && item.position >= position ? { ...item, position: item.position + offset } : item,
  );
}

/** Returns `items` without the item at `address`. Later drives move up by one position. */
export function omitItem(items, address) {
  const omittedItem = findItem(items, address);
  const keptItems = items.filter((item) => item !== omittedItem);
  return shiftPositions(keptItems, address, -1);
}

/** Returns `items` with `newItem` at or, to leave no gap, before its position. Later drives move down by one. */
export function insertItem(items, newItem) {
  const insertedItem = { ...newItem, position: Math.min(newItem.position, countSlotItems(items, newItem.slot)) };
  return [...shiftPositions(items, insertedItem, 1), insertedItem];
}
