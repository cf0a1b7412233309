// Stores how the device's catalog differs from the bundled snapshot. See docs/catalog-sync.md.
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import * as z from 'zod';

import { CATEGORIES } from './categories';
import { zCatalogResponse } from '../../src/infrastructure/api/generated/schemas';
import { parseJson } from '../storage/parseJson';

const KEY_PREFIX = 'catalog/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
// About 60 kB of parts, and under 1 MB even of the largest that the API allows.
const CHUNK_LENGTH = 100;

// This app version validated each part on receipt. Doing so again would add 100 ms to a launch after a price import.
const zParts = z.array(z.custom((part) => typeof part?.id === 'string' && CATEGORIES.includes(part.category)));
const zIds = z.array(z.string());
const LIST_SCHEMAS = {
  initialParts: zParts,
  deferredParts: zParts,
  deletedIds: zIds,
  removedIds: zIds,
  skippedIds: zIds,
};

const zManifest = z.object({
  baseId: z.string(),
  generationId: z.string(),
  chunkCounts: z.object(mapValues(LIST_SCHEMAS, () => z.int())),
  metadata: zCatalogResponse.pick({ version: true, revision: true }).extend({
    cursor: z.iso.datetime({ offset: true }).nullable(),
    syncedAt: z.iso.datetime(),
  }),
});

/** A cache applies only to the snapshot that it was compared with, and to the app version that parsed its parts. */
function getBaseId({ catalogSnapshot, device }) {
  return `${catalogSnapshot.revision}/${device.appVersion}`;
}

function getChunkKeys({ generationId, chunkCounts }, listName) {
  return times(chunkCounts[listName], (index) => `${KEY_PREFIX}${generationId}/${listName}/${index}`);
}

/** Resolves to null when no cache applies. */
async function readManifest(services) {
  const manifest = zManifest.safeParse(parseJson(await services.storage.getItem(MANIFEST_KEY))).data;
  return manifest?.baseId === getBaseId(services) ? manifest : null;
}

async function readList({ storage, scheduler }, manifest, listName) {
  const texts = await Promise.all(getChunkKeys(manifest, listName).map((key) => storage.getItem(key)));
  const chunks = await scheduler.mapInTimeSlices(texts, (text) => LIST_SCHEMAS[listName].parse(JSON.parse(text)));
  return chunks.flat();
}

/** Resolves to `{ metadata, lists }` with the lists in `listNames`, or to null when no cache applies. Rejects when it is unreadable. */
export async function readCache(services, listNames) {
  const manifest = await readManifest(services);
  if (!manifest) {
    return null;
  }
  const lists = {};
  for (const listName of listNames) {
    lists[listName] = await readList(services, manifest, listName);
  }
  return { metadata: manifest.metadata, lists };
}

/** Writes a new generation beside the current one, and then switches to it, so a failure leaves the cache as it was. */
export async function writeCache(services, { metadata, lists }) {
  const { storage, scheduler, idGenerator } = services;
  const chunksByList = mapValues(lists, (list) => chunk(list, CHUNK_LENGTH));
  const manifest = {
    baseId: getBaseId(services),
    generationId: idGenerator.generateId(),
    chunkCounts: mapValues(chunksByList, (chunks) => chunks.length),
    metadata,
  };
  for (const [listName, chunks] of Object.entries(chunksByList)) {
    const texts = await scheduler.mapInTimeSlices(chunks, JSON.stringify);
    for (const [index, key] of getChunkKeys(manifest, listName).entries()) {
      await storage.setItem(key, texts[index]);
    }
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

/** Removes other generations, and the caches of other app versions. Must not run during `writeCache`. */
export async function removeUnusedCacheKeys(services) {
  try {
    const manifest = await readManifest(services);
    const usedKeys = new Set(
      manifest && [MANIFEST_KEY, ...Object.keys(LIST_SCHEMAS).flatMap((listName) => getChunkKeys(manifest, listName))],
    );
    const keys = await services.storage.getAllKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !usedKeys.has(key));
    if (unusedKeys.length > 0) {
      await services.storage.multiRemove(unusedKeys);
    }
  } catch {
    // The next launch or sync removes them.
  }
}
