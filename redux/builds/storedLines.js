import { countBoughtUnits, slicePurchases } from './purchases';

// A line is an item or an other item. These functions edit the stored fields that both have.
// Of a line's `quantity`, `ownedQuantity` units cost nothing, `purchases` cover some others, and the rest are to buy.

export const NEW_LINE_FIELDS = { quantity: 1, ownedQuantity: 0, purchases: [], enteredPriceJpy: null, shopNote: '' };

export function isFullyOwned(line) {
  return line.ownedQuantity === line.quantity;
}

export function countUnitsToBuy(line) {
  return line.quantity - line.ownedQuantity - countBoughtUnits(line);
}

/** Applies `changes`, then caps the owned and bought units at the quantity. */
function changeQuantities(line, changes) {
  const { quantity, ...requested } = { ...line, ...changes };
  const ownedQuantity = Math.min(requested.ownedQuantity, quantity);
  return { ...line, quantity, ownedQuantity, purchases: slicePurchases(line.purchases, 0, quantity - ownedQuantity) };
}

/** Added units are neither owned nor bought. */
export function changeQuantity(line, quantity) {
  return changeQuantities(line, { quantity });
}

/** Keeps `enteredPriceJpy`, which applies again to any unit that is not owned. */
export function changeOwned(line, isOwned) {
  return changeQuantities(line, { ownedQuantity: isOwned ? line.quantity : 0 });
}

/**
 * `priceJpy` is per unit. 0 marks the line as owned, and null removes the entered price. It prices the units to buy or,
 * when there are none, corrects the last purchase. An earlier purchase takes it only if its own price is unknown.
 */
export function changePrice(line, priceJpy) {
  if (priceJpy === 0) {
    return changeOwned(line, true);
  }
  const correctedPurchase = countUnitsToBuy(line) === 0 && line.purchases.at(-1);
  const purchases = line.purchases.map((purchase) =>
    purchase === correctedPurchase || purchase.priceJpy === null ? { ...purchase, priceJpy } : purchase,
  );
  return { ...(isFullyOwned(line) ? changeOwned(line, false) : line), purchases, enteredPriceJpy: priceJpy };
}

/** Records the units to buy as one purchase at their current price, also when that is null. */
export function addPurchase(line, referencePriceJpy) {
  const purchase = { quantity: countUnitsToBuy(line), priceJpy: line.enteredPriceJpy ?? referencePriceJpy };
  return purchase.quantity > 0 ? { ...line, purchases: [...line.purchases, purchase] } : line;
}

export function removeLastPurchase(line) {
  return { ...line, purchases: line.purchases.slice(0, -1) };
}
