import mapValues from 'lodash/mapValues';
import * as z from 'zod';

import { findItem } from './buildItems';
import { getCatalogPart, isSameCopy } from './currentPart';
import {
  MAX_BUILD_NAME_LENGTH,
  MAX_OTHER_ITEM_COUNT,
  MAX_OTHER_ITEM_NAME_LENGTH,
  MAX_OTHER_ITEM_QUANTITY,
} from './limits';
import { isValidItem, isValidLine } from './lineValidation';
import { migrateBuild } from './migrateBuild';
import { NEW_LINE_FIELDS } from './storedLines';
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

const zOtherItem = z
  .object({
    id: zId,
    name: createTextSchema(MAX_OTHER_ITEM_NAME_LENGTH).min(1),
    uncheckedCategory: z.enum(CATEGORIES).nullable(),
    ...mapValues(NEW_LINE_FIELDS, () => z.unknown()),
  })
  .refine(
    (otherItem) => isValidLine(otherItem, MAX_OTHER_ITEM_QUANTITY),
    'an other item has an invalid quantity, price or shopNote',
  );

function hasValidAddress(item, items) {
  const { slot, position } = item;
  return (
    findItem(items, item) === item && (position === 0 || Boolean(findItem(items, { slot, position: position - 1 })))
  );
}

function areValidItems(items) {
  return Array.isArray(items) && items.every(isValidItem) && items.every((item) => hasValidAddress(item, items));
}

/** A build of the current format, except for the parts of its items. */
export const zBuild = z.object({
  id: zId,
  name: createTextSchema(MAX_BUILD_NAME_LENGTH).min(1),
  createdAt: zTimestamp,
  updatedAt: zTimestamp,
  inCompare: z.boolean(),
  items: z.custom(areValidItems, 'an item has an invalid slot, position, quantity, price or shopNote'),
  otherItems: z
    .array(zOtherItem)
    .max(MAX_OTHER_ITEM_COUNT)
    .refine((otherItems) => new Set(otherItems.map(({ id }) => id)).size === otherItems.length, 'id is not unique'),
});

// An item has either partId and cachedPart, or customPart.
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
