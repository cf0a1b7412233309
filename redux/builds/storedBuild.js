import * as z from 'zod';

import { findItem } from './buildItems';
import { validateBuildName } from './buildName';
import { MAX_DRIVE_COUNT, MAX_MEMORY_QUANTITY, MAX_PRICE_JPY } from './limits';
import { zStoredPart } from './storedPart';
import { CATEGORIES } from '../catalog/categories';
import { parseJson } from '../storage/parseJson';

export const FORMAT_VERSION = 1;
export const BUILD_KEY_PREFIX = 'builds/';

export const zQuantity = z.int().min(1).max(MAX_MEMORY_QUANTITY);
export const zPriceOverride = z.int().min(0).max(MAX_PRICE_JPY).nullable();

const itemShape = {
  slot: z.enum(CATEGORIES),
  position: z.int().min(0).lt(MAX_DRIVE_COUNT),
  quantity: zQuantity,
  priceOverrideJpy: zPriceOverride,
  addedPriceJpy: z.int().min(0),
};

const zItem = z.union([
  z.object({ ...itemShape, partId: z.string(), cachedPart: zStoredPart }),
  z.object({ ...itemShape, customPart: zStoredPart }),
]);

function isItemConsistent(item, items) {
  const { slot, position, quantity, partId, cachedPart, customPart } = item;
  const isAddressUnique = findItem(items, item) === item;
  const followsDrive = slot === 'storage' && Boolean(findItem(items, { slot, position: position - 1 }));
  return (
    isAddressUnique &&
    (position === 0 || followsDrive) &&
    (quantity === 1 || slot === 'memory') &&
    (cachedPart ?? customPart).category === slot &&
    partId === cachedPart?.id
  );
}

export const zBuild = z.object({
  id: z.string().regex(/^[\w-]{1,100}$/),
  name: z
    .string()
    .trim()
    .refine((name) => validateBuildName(name) === null),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  inCompare: z.boolean(),
  items: z.array(zItem).refine((items) => items.every((item) => isItemConsistent(item, items))),
});

export function getBuildKey(buildId) {
  return BUILD_KEY_PREFIX + buildId;
}

export function serializeBuild(build) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...build });
}

/** @returns {{ build: object } | { failureKind: 'corrupt' | 'tooNew' }} */
export function parseStoredBuild(key, text) {
  const record = parseJson(text);
  if (record?.formatVersion > FORMAT_VERSION) {
    return { failureKind: 'tooNew' };
  }
  const build = record?.formatVersion === FORMAT_VERSION && zBuild.safeParse(record).data;
  return build && getBuildKey(build.id) === key ? { build } : { failureKind: 'corrupt' };
}
