import sumBy from 'lodash/sumBy';

// `priceOverrideJpy` is per unit: null or missing selects the reference price, and 0 means "Already own".

export function getUnitPriceJpy(item) {
  return item.priceOverrideJpy ?? item.part.priceJpy;
}

export function getItemPriceJpy(item) {
  return getUnitPriceJpy(item) * item.quantity;
}

export function getTotalPriceJpy(items) {
  return sumBy(items, getItemPriceJpy);
}

/** Returns how the build's total changes when `part` replaces `item`. */
export function getReplacementDifferenceJpy(item, part) {
  return getItemPriceJpy({ part, quantity: item.quantity }) - getItemPriceJpy(item);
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
