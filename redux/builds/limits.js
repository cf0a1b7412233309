export const MAX_BUILD_COUNT = 2000;
export const MAX_COMPARED_BUILD_COUNT = 4;
export const MAX_DRIVE_COUNT = 4;
export const MAX_OTHER_ITEM_COUNT = 20;
export const MAX_OTHER_ITEM_QUANTITY = 99;

/** Bounds an amount that the user enters: a unit price or a budget. */
export const MAX_ENTERED_AMOUNT_JPY = 9_999_999;

// Counted in code points.
export const MAX_BUILD_NAME_LENGTH = 40;
export const MAX_OTHER_ITEM_NAME_LENGTH = 80;
export const MAX_SHOP_NOTE_LENGTH = 40;

const MAX_QUANTITIES = { memory: 8, gpu: 2 };

export function getMaxQuantity(slot) {
  return MAX_QUANTITIES[slot] ?? 1;
}

export function getMaxItemCount(slot) {
  return slot === 'storage' ? MAX_DRIVE_COUNT : 1;
}
