import sumBy from 'lodash/sumBy';

// A line is a part's item or an other item, which has no `part`. An unknown price is null, never 0.
// `priceOverrideJpy` is per unit: null or missing selects the reference price, and 0 means "Already own".

export function hasReferencePrice(part) {
  return part.priceJpy !== null;
}

export function getUnitPriceJpy(line) {
  return line.part ? (line.priceOverrideJpy ?? line.part.priceJpy) : line.priceJpy;
}

export function getItemPriceJpy(line) {
  const unitPriceJpy = getUnitPriceJpy(line);
  return unitPriceJpy === null ? null : unitPriceJpy * line.quantity;
}

/** Sums the known prices. */
export function getTotalPriceJpy(lines) {
  return sumBy(lines, (line) => getItemPriceJpy(line) ?? 0);
}

export function countUnpricedItems(lines) {
  return lines.filter((line) => getItemPriceJpy(line) === null).length;
}

/** Returns how the build's total changes when `part` replaces `item`, or null when either price is unknown. */
export function getReplacementDifferenceJpy(item, part) {
  const previousPriceJpy = getItemPriceJpy(item);
  const nextPriceJpy = getItemPriceJpy({ part, quantity: item.quantity });
  return previousPriceJpy === null || nextPriceJpy === null ? null : nextPriceJpy - previousPriceJpy;
}

export function isOwned(item) {
  return item.priceOverrideJpy === 0;
}

export function hasEnteredPrice(item) {
  return (item.priceOverrideJpy ?? 0) > 0;
}

/** True when the price is not the catalog's reference price: entered, owned or of a custom part. */
export function hasUserPrice(item) {
  return Boolean(item.isCustom) || isOwned(item) || hasEnteredPrice(item);
}
