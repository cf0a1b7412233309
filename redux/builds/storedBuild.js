import * as z from 'zod';

import { findItem } from './buildItems';
import { getCatalogPart, isSameCopy } from './currentPart';
import {
  getMaxQuantity,
  MAX_BUILD_NAME_LENGTH,
  MAX_DRIVE_COUNT,
  MAX_ENTERED_AMOUNT_JPY,
  MAX_OTHER_ITEM_COUNT,
  MAX_OTHER_ITEM_NAME_LENGTH,
  MAX_OTHER_ITEM_QUANTITY,
  MAX_SHOP_NOTE_LENGTH,
} from './limits';
import { migrateBuild } from './migrateBuild';
import { countUnitsToBuy } from './storedLines';
import { zStoredPart } from './storedPart';
import { countCodePoints } from './userText';
import { CATEGORIES } from '../catalog/categories';
import { parseJson } from '../storage/parseJson';

export const FORMAT_VERSION = 2;
export const BUILD_KEY_PREFIX = 'builds/';

export const zFormatVersion = z.int().min(1).max(FORMAT_VERSION);

const zId = z.string().regex(/^[\w-]{1,100}$/);

// Normalized to UTC with milliseconds, because builds are sorted by comparing timestamps as text.
const zTimestamp = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `text exceeds maxLength=${maxLength}`);
}

const zLine = z
  .object({
    quantity: z.int().min(1).max(MAX_OTHER_ITEM_QUANTITY),
    ownedQuantity: z.int().min(0),
    purchases: z.array(z.object({ quantity: z.int().min(1), priceJpy: z.int().min(1).nullable() })),
    enteredPriceJpy: z.int().min(1).max(MAX_ENTERED_AMOUNT_JPY).nullable(),
    shopNote: createTextSchema(MAX_SHOP_NOTE_LENGTH),
  })
  .refine((line) => countUnitsToBuy(line) >= 0, 'ownedQuantity and purchases exceed quantity');

const zItem = zLine.safeExtend({
  slot: z.enum(CATEGORIES),
  position: z.int().min(0).lt(MAX_DRIVE_COUNT),
  addedPriceJpy: z.int().min(0).nullable(),
  // An item has either partId and cachedPart, or customPart. parseItemPart validates the part.
  partId: z.string().optional(),
  cachedPart: z.unknown().optional(),
  customPart: z.unknown().optional(),
});

const zOtherItem = zLine.safeExtend({
  id: zId,
  name: createTextSchema(MAX_OTHER_ITEM_NAME_LENGTH).min(1),
  uncheckedCategory: z.enum(CATEGORIES).nullable(),
});

function fitsSlot(item, items) {
  const { slot, position, quantity } = item;
  const isAddressUnique = findItem(items, item) === item;
  const followsDrive = slot === 'storage' && Boolean(findItem(items, { slot, position: position - 1 }));
  return isAddressUnique && (position === 0 || followsDrive) && quantity <= getMaxQuantity(slot);
}

/** A build of the current format, except for the parts of its items. */
export const zBuild = z.object({
  id: zId,
  name: createTextSchema(MAX_BUILD_NAME_LENGTH).min(1),
  createdAt: zTimestamp,
  updatedAt: zTimestamp,
  inCompare: z.boolean(),
  items: z
    .array(zItem)
    .refine((items) => items.every((item) => fitsSlot(item, items)), 'position or quantity does not fit slot'),
  otherItems: z
    .array(zOtherItem)
    .max(MAX_OTHER_ITEM_COUNT)
    .refine((otherItems) => new Set(otherItems.map(({ id }) => id)).size === otherItems.length, 'id is not unique'),
});

function parseItemPart(item, partsById) {
  if (item.partId === undefined) {
    return { ...item, customPart: zStoredPart.safeParse(item.customPart).data };
  }
  // An up-to-date copy is replaced by the catalog's own object, which needs neither validation nor memory.
  const catalogPart = getCatalogPart(item, partsById);
  const isUpToDate = catalogPart && isSameCopy(catalogPart, item.cachedPart);
  return { ...item, cachedPart: isUpToDate ? catalogPart : zStoredPart.safeParse(item.cachedPart).data };
}

function hasMatchingPart({ slot, partId, cachedPart, customPart }) {
  return partId === undefined
    ? customPart?.category === slot && cachedPart === undefined
    : cachedPart?.category === slot && cachedPart.id === partId && customPart === undefined;
}

/** Returns the build in `record`, an untrusted JSON value, or null when it violates the format or an invariant. */
export function parseBuild(record, formatVersion, partsById) {
  const build = zBuild.safeParse(migrateBuild(record, formatVersion)).data;
  if (!build) {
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
  const formatVersion = zFormatVersion.safeParse(record?.formatVersion).data;
  const build = formatVersion && parseBuild(record, formatVersion, partsById);
  return build && getBuildKey(build.id) === key ? { build } : { failureKind: 'corrupt' };
}

export function isNewerFormat(record) {
  return Number.isInteger(record?.formatVersion) && record.formatVersion > FORMAT_VERSION;
}
