// Plain checks instead of a zod schema, which is several times slower: a launch reads every line of every build.
import { getMaxItemCount, getMaxQuantity, MAX_ENTERED_AMOUNT_JPY, MAX_SHOP_NOTE_LENGTH } from './limits';
import { countUnitsToBuy } from './storedLines';
import { countCodePoints } from './userText';
import { CATEGORIES } from '../catalog/categories';

function isIntegerInRange(value, min, max = Number.MAX_SAFE_INTEGER) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function isValidPurchase(purchase) {
  return (
    isIntegerInRange(purchase?.quantity, 1) && (purchase.priceJpy === null || isIntegerInRange(purchase.priceJpy, 1))
  );
}

/** Checks the fields that an item and an other item have in common. */
export function isValidLine(line, maxQuantity) {
  return (
    isIntegerInRange(line.quantity, 1, maxQuantity) &&
    isIntegerInRange(line.ownedQuantity, 0) &&
    Array.isArray(line.purchases) &&
    line.purchases.every(isValidPurchase) &&
    countUnitsToBuy(line) >= 0 &&
    (line.enteredPriceJpy === null || isIntegerInRange(line.enteredPriceJpy, 1, MAX_ENTERED_AMOUNT_JPY)) &&
    typeof line.shopNote === 'string' &&
    countCodePoints(line.shopNote) <= MAX_SHOP_NOTE_LENGTH
  );
}

/** Checks everything but the part of `item`, an untrusted JSON value. */
export function isValidItem(item) {
  return (
    CATEGORIES.includes(item?.slot) &&
    isIntegerInRange(item.position, 0, getMaxItemCount(item.slot) - 1) &&
    (item.addedPriceJpy === null || isIntegerInRange(item.addedPriceJpy, 0)) &&
    isValidLine(item, getMaxQuantity(item.slot))
  );
}
