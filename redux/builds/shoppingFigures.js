import { countUnpricedItems, getPurchaseQuantity, getTotalPriceJpy, isOwned } from './itemPrice';

/** Returns the totals of `getUnitCount(line)` units of each line. */
function getTotals(lines, getUnitCount) {
  const countedLines = lines.map((line) => ({ ...line, quantity: getUnitCount(line), ownedQuantity: 0 }));
  return { totalPriceJpy: getTotalPriceJpy(countedLines), unpricedItemCount: countUnpricedItems(countedLines) };
}

/** `paid` and `stillToBuy` add up to the build's total. A fully owned line counts nowhere. */
export function getShoppingFigures(lines) {
  const purchaseLines = lines.filter((line) => !isOwned(line));
  return {
    paid: getTotals(purchaseLines, (line) => line.boughtQuantity),
    stillToBuy: getTotals(purchaseLines, (line) => getPurchaseQuantity(line) - line.boughtQuantity),
    boughtLineCount: purchaseLines.filter((line) => line.isBought).length,
    purchaseLineCount: purchaseLines.length,
  };
}
