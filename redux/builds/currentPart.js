import { weakMapMemoize } from '@reduxjs/toolkit';

/** Whether two copies of a part hold the same data, judged without comparing every field. */
export function isSameCopy(part, otherPart) {
  return ['updatedAt', 'priceJpy', 'priceDate'].every((fieldName) => part[fieldName] === otherPart?.[fieldName]);
}

export function getCatalogPart(item, partsById) {
  const part = partsById.get(item.partId);
  return part?.category === item.slot ? part : undefined;
}

function hasLaterPriceDate(part, otherPart) {
  return part.priceDate !== null && otherPart.priceDate !== null && part.priceDate > otherPart.priceDate;
}

/** Returns the newer specs with the newer price. A snapshot can be newer than a copy and yet hold an older price. */
const mergeCopies = weakMapMemoize((cachedPart, catalogPart) => {
  const isCopyNewer = Date.parse(cachedPart.updatedAt) > Date.parse(catalogPart.updatedAt);
  const [newerPart, olderPart] = isCopyNewer ? [cachedPart, catalogPart] : [catalogPart, cachedPart];
  // A copy from a version 1 build has no isCrossChecked, and lacks the current scores and specs.
  const specSource = cachedPart.isCrossChecked === null ? catalogPart : newerPart;
  const priceSource = hasLaterPriceDate(olderPart, newerPart) ? olderPart : newerPart;
  if (specSource === priceSource) {
    return specSource;
  }
  const { priceJpy, priceDate } = priceSource;
  return { ...specSource, priceJpy, priceDate, updatedAt: newerPart.updatedAt };
});

/** Returns the item's custom part, or the newer of its `cachedPart` and the catalog's part. */
export function getCurrentPart(item, partsById) {
  const catalogPart = getCatalogPart(item, partsById);
  if (!catalogPart || catalogPart === item.cachedPart) {
    return item.cachedPart ?? item.customPart;
  }
  return mergeCopies(item.cachedPart, catalogPart);
}
