import { countUnpricedItems, getPriceGroups, getTotalPriceJpy, isOwned } from './itemPrice';

function getTotals(priceGroups) {
  return { totalPriceJpy: getTotalPriceJpy(priceGroups), unpricedItemCount: countUnpricedItems(priceGroups) };
}

/** `paid` and `stillToBuy` add up to the build's total. A fully owned line counts nowhere. */
export function getShoppingFigures(lines) {
  const purchaseLines = lines.filter((line) => !isOwned(line));
  return {
    paid: getTotals(purchaseLines.flatMap((line) => line.purchases)),
    stillToBuy: getTotals(purchaseLines.flatMap((line) => getPriceGroups(line).slice(line.purchases.length))),
    boughtLineCount: purchaseLines.filter((line) => line.isBought).length,
    purchaseLineCount: purchaseLines.length,
  };
}
