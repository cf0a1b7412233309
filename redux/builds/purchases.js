import sumBy from 'lodash/sumBy';

// A line's `purchases` are `[{ quantity, priceJpy }]`, one for each tick, oldest first. `priceJpy` is per unit, or null.

export function countBoughtUnits({ purchases }) {
  return sumBy(purchases, 'quantity');
}

/** Returns the purchases of the units from `startIndex` up to, but not including, `endIndex`. */
export function slicePurchases(purchases, startIndex, endIndex = Infinity) {
  return purchases.flatMap((purchase, index) => {
    const offset = sumBy(purchases.slice(0, index), 'quantity');
    const quantity = Math.min(offset + purchase.quantity, endIndex) - Math.max(offset, startIndex);
    return quantity > 0 ? { ...purchase, quantity } : [];
  });
}
