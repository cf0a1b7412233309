/** Whether two copies of a part hold the same data, judged without comparing every field. */
export function isSameCopy(part, otherPart) {
  return ['updatedAt', 'priceJpy', 'priceDate'].every((fieldName) => part[fieldName] === otherPart?.[fieldName]);
}

export function getCatalogPart(item, partsById) {
  const part = partsById.get(item.partId);
  return part?.category === item.slot ? part : undefined;
}

/** Returns the catalog's version of the item's part, or else the copy that the item holds. */
export function getCurrentPart(item, partsById) {
  return getCatalogPart(item, partsById) ?? item.cachedPart ?? item.customPart;
}
