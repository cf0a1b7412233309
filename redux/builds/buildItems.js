// An item is addressed by `{ slot, position }`. `position` orders the drives and is 0 in every other slot.

export function findItem(items, { slot, position }) {
  return items.find((item) => item.slot === slot && item.position === position);
}

/** Returns the position that a newly added part takes: after the last drive, or 0 in any other slot. */
export function getNextPosition(items, slot) {
  return slot === 'storage' ? items.filter((item) => item.slot === 'storage').length : 0;
}

/** Returns `items` with `newItem` at its address. Only the quantity of a replaced item carries over. */
export function putItem(items, newItem) {
  const replacedItem = findItem(items, newItem);
  if (!replacedItem) {
    return [...items, { ...newItem, quantity: 1 }];
  }
  return items.map((item) => (item === replacedItem ? { ...newItem, quantity: item.quantity } : item));
}

/** Returns `items` without the item at the address. Later drives move up by one position. */
export function omitItem(items, { slot, position }) {
  return items
    .filter((item) => item.slot !== slot || item.position !== position)
    .map((item) => (item.slot === slot && item.position > position ? { ...item, position: item.position - 1 } : item));
}
