import sumBy from 'lodash/sumBy';

import { getReplacementQuantity } from './buildItems';
import { countBoughtUnits, slicePurchases } from './purchases';

// A line is a part's item or an other item, which has no `part`. An unknown price is null, never 0.
// `priceOverrideJpy` is per unit: null or missing selects the reference price, and 0 means "Already own".

export function hasReferencePrice(part) {
  return part.priceJpy !== null;
}

/** Returns the unit price of the units to buy or, when there are none, of the last purchase. */
export function getUnitPriceJpy(line) {
  if (line.purchases?.length > 0 && line.isBought) {
    return line.purchases.at(-1).priceJpy;
  }
  return line.part ? (line.priceOverrideJpy ?? line.part.priceJpy) : line.priceJpy;
}

/** Returns the number of units that cost money. */
export function getPurchaseQuantity(line) {
  return isOwned(line) ? 0 : Math.max(line.quantity - (line.ownedQuantity ?? 0), 0);
}

/** Splits the units that cost money into `[{ quantity, priceJpy }]`: the purchases, then the units to buy, if any. */
export function getPriceGroups(line) {
  const purchaseQuantity = getPurchaseQuantity(line);
  const purchases = slicePurchases(line.purchases ?? [], 0, purchaseQuantity);
  const quantity = purchaseQuantity - countBoughtUnits({ purchases });
  return quantity > 0 ? [...purchases, { quantity, priceJpy: getUnitPriceJpy(line) }] : purchases;
}

/** Returns null when the price of any unit is unknown. */
export function getItemPriceJpy(line) {
  if (line.purchases?.length > 0) {
    const priceGroups = getPriceGroups(line);
    return countUnpricedItems(priceGroups) > 0 ? null : getTotalPriceJpy(priceGroups);
  }
  const unitPriceJpy = getUnitPriceJpy(line);
  const quantity = getPurchaseQuantity(line);
  return unitPriceJpy === null && quantity > 0 ? null : (unitPriceJpy ?? 0) * quantity;
}

/** Sums the known prices, including those within a partly unpriced line. */
export function getTotalPriceJpy(lines) {
  return sumBy(
    lines,
    (line) => getItemPriceJpy(line) ?? sumBy(getPriceGroups(line), (group) => getItemPriceJpy(group) ?? 0),
  );
}

export function countUnpricedItems(lines) {
  return lines.filter((line) => getItemPriceJpy(line) === null).length;
}

/** Returns how the build's total changes when `part` replaces `item`, or null when either price is unknown. */
export function getReplacementDifferenceJpy(item, part) {
  const previousPriceJpy = getItemPriceJpy(item);
  const nextPriceJpy = getItemPriceJpy({ part, quantity: getReplacementQuantity(item) });
  return previousPriceJpy === null || nextPriceJpy === null ? null : nextPriceJpy - previousPriceJpy;
}

/** True when every unit of the line is "Already own". */
export function isOwned(line) {
  return getUnitPriceJpy(line) === 0;
}

/** True when an entered price stands in for a catalog part's reference price. */
export function hasEnteredPrice(item) {
  return !item.isCustom && item.priceOverrideJpy > 0;
}

/** True when the units still to buy follow the catalog's reference price. */
export function usesReferencePrice(item) {
  return !item.isCustom && item.priceOverrideJpy === null && !item.isBought;
}

/** True when the line's cost is not the catalog's reference price: entered, owned, paid or of a custom part. */
export function hasUserPrice(line) {
  if (!line.part || line.isCustom) {
    return getUnitPriceJpy(line) !== null;
  }
  return isOwned(line) || hasEnteredPrice(line) || line.ownedQuantity > 0 || line.boughtQuantity > 0;
}
