import * as z from 'zod';

import { changePrice, NEW_LINE_FIELDS } from './storedLines';

// Only what the migration reads. The result is validated as a current build.
const zVersion1Build = z.looseObject({
  items: z.array(
    z.looseObject({
      quantity: z.int(),
      priceOverrideJpy: z.int().nullable(),
      cachedPart: z.looseObject({}).optional(),
      customPart: z.looseObject({ priceJpy: z.int() }).optional(),
    }),
  ),
});

function migrateVersion1Item({ priceOverrideJpy, ...fields }) {
  const { cachedPart, customPart } = fields;
  const item = { ...NEW_LINE_FIELDS, ...fields };
  if (!customPart) {
    // Version 1 scores are on another scale than the catalog's, so a part has none until the catalog supplies it.
    return changePrice({ ...item, cachedPart: { ...cachedPart, perfScore: null } }, priceOverrideJpy);
  }
  const customItem = { ...item, addedPriceJpy: null, customPart: { ...customPart, priceJpy: null } };
  return changePrice(changePrice(customItem, customPart.priceJpy), priceOverrideJpy ?? customPart.priceJpy);
}

/** Returns `record`, an untrusted build of `formatVersion`, in the current format, or null when it is invalid. */
export function migrateBuild(record, formatVersion) {
  if (formatVersion !== 1) {
    return record;
  }
  const build = zVersion1Build.safeParse(record).data;
  return build ? { ...build, items: build.items.map(migrateVersion1Item), otherItems: [] } : null;
}
