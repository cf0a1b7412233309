// `priceOverrideJpy` is per unit: null or missing selects the reference price, and 0 means "Already own".

export function getUnitPriceJpy(item) {
  return item.priceOverrideJpy ?? item.part.priceJpy;
}

export function getItemPriceJpy(item) {
  return getUnitPriceJpy(item) * item.quantity;
}

export function isOwned(item) {
  return item.priceOverrideJpy === 0;
}

export function hasEnteredPrice(item) {
  return (item.priceOverrideJpy ?? 0) > 0;
}
