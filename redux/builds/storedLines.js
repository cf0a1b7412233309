// A line is an item or an other item. These functions edit the stored fields that both have.
// Of a line's `quantity`, `ownedQuantity` units cost nothing, and `boughtQuantity` of the others are paid for.

export const NEW_LINE_FIELDS = {
  quantity: 1,
  ownedQuantity: 0,
  boughtQuantity: 0,
  enteredPriceJpy: null,
  boughtPriceJpy: null,
  shopNote: '',
};

export function isFullyOwned(line) {
  return line.ownedQuantity === line.quantity;
}

/** Applies `changes`, then caps the owned and bought units at the quantity. */
function changeQuantities(line, changes) {
  const { quantity, ...requested } = { ...line, ...changes };
  const ownedQuantity = Math.min(requested.ownedQuantity, quantity);
  const boughtQuantity = Math.min(requested.boughtQuantity, quantity - ownedQuantity);
  const boughtPriceJpy = boughtQuantity > 0 ? requested.boughtPriceJpy : null;
  return { ...line, quantity, ownedQuantity, boughtQuantity, boughtPriceJpy };
}

/** Added units are neither owned nor bought. */
export function changeQuantity(line, quantity) {
  return changeQuantities(line, { quantity });
}

/** Keeps `enteredPriceJpy`, which applies again to any unit that is not owned. */
export function changeOwned(line, isOwned) {
  return changeQuantities(line, { ownedQuantity: isOwned ? line.quantity : 0 });
}

/** `priceJpy` is per unit. 0 marks the line as owned, and null removes the entered price. */
export function changePrice(line, priceJpy) {
  if (priceJpy === 0) {
    return changeOwned(line, true);
  }
  return { ...(isFullyOwned(line) ? changeOwned(line, false) : line), enteredPriceJpy: priceJpy };
}

/** The first bought unit fixes `referencePriceJpy`, also when it is null, until the line is unmarked. */
export function changeBought(line, isBought, referencePriceJpy) {
  return changeQuantities(line, {
    boughtQuantity: isBought ? line.quantity : 0,
    boughtPriceJpy: line.boughtQuantity > 0 ? line.boughtPriceJpy : referencePriceJpy,
  });
}
