import * as z from 'zod';

import { findItem } from './buildItems';
import { validateBuildName } from './buildName';
import { getCatalogPart } from './currentPart';
import { MAX_DRIVE_COUNT, MAX_MEMORY_QUANTITY, MAX_PRICE_JPY } from './limits';
import { zStoredPart } from './storedPart';
import { CATEGORIES } from '../catalog/categories';
import { parseJson } from '../storage/parseJson';

export const FORMAT_VERSION = 1;
export const BUILD_KEY_PREFIX = 'builds/';

export const zQuantity = z.int().min(1).max(MAX_MEMORY_QUANTITY);
export const zPriceOverride = z.int().min(0).max(MAX_PRICE_JPY).nullable();

// Normalized to UTC with milliseconds, because builds are sorted by comparing timestamps as text.
const zTimestamp = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const zItem = z.object({
  slot: z.enum(CATEGORIES),
  position: z.int().min(0).lt(MAX_DRIVE_COUNT),
  quantity: zQuantity,
  priceOverrideJpy: zPriceOverride,
  addedPriceJpy: z.int().min(0),
  // An item has either partId and cachedPart, or customPart. parseItemPart validates the part.
  partId: z.string().optional(),
  cachedPart: z.unknown().optional(),
  customPart: z.unknown().optional(),
});

const zBuild = z.compile(
  z.object({
    id: z.string().regex(/^[\w-]{1,100}$/),
    name: z
      .string()
      .trim()
      .refine((name) => validateBuildName(name) === null),
    createdAt: zTimestamp,
    updatedAt: zTimestamp,
    inCompare: z.boolean(),
    items: z.array(zItem),
  }),
);

function parseItemPart(item, partsById) {
  if (item.partId === undefined) {
    return { ...item, customPart: zStoredPart.safeParse(item.customPart).data };
  }
  // An up-to-date copy is replaced by the catalog's own object, which needs neither validation nor memory.
  const catalogPart = getCatalogPart(item, partsById);
  const isUpToDate = catalogPart && catalogPart.updatedAt === item.cachedPart?.updatedAt;
  return { ...item, cachedPart: isUpToDate ? catalogPart : zStoredPart.safeParse(item.cachedPart).data };
}

function hasMatchingPart({ slot, partId, cachedPart, customPart }) {
  return partId === undefined
    ? customPart?.category === slot && cachedPart === undefined
    : cachedPart?.category === slot && cachedPart.id === partId && customPart === undefined;
}

function fitsSlot(item, items) {
  const { slot, position, quantity } = item;
  const isAddressUnique = findItem(items, item) === item;
  const followsDrive = slot === 'storage' && Boolean(findItem(items, { slot, position: position - 1 }));
  return isAddressUnique && (position === 0 || followsDrive) && (quantity === 1 || slot === 'memory');
}

/** Returns the build in `record`, an untrusted JSON value, or null when it violates the format or an invariant. */
export function parseBuild(record, partsById) {
  const build = zBuild.safeParse(record).data;
  if (!build?.items.every((item) => fitsSlot(item, build.items))) {
    return null;
  }
  const items = build.items.map((item) => parseItemPart(item, partsById));
  return items.every(hasMatchingPart) ? { ...build, items } : null;
}

export function getBuildKey(buildId) {
  return BUILD_KEY_PREFIX + buildId;
}

export function serializeBuild(build) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...build });
}

/** @returns {{ build: object } | { failureKind: 'corrupt' | 'tooNew' }} */
export function parseStoredBuild(key, text, partsById) {
  const record = parseJson(text);
  if (isNewerFormat(record)) {
    return { failureKind: 'tooNew' };
  }
  const build = record?.formatVersion === FORMAT_VERSION && parseBuild(record, partsById);
  return build && getBuildKey(build.id) === key ? { build } : { failureKind: 'corrupt' };
}

export function isNewerFormat(record) {
  return Number.isInteger(record?.formatVersion) && record.formatVersion > FORMAT_VERSION;
}
