import * as z from 'zod';

import { catalogLoaded, catalogStored } from './catalogSlice';
import { CATEGORIES } from './categories';
import { selectCatalog, selectPartsByCategory } from './selectors';
import { zCatalogResponse } from '../../src/infrastructure/api/generated/schemas';

const METADATA_KEY = 'catalog/metadata';

const zMetadata = zCatalogResponse.omit({ parts: true }).extend({
  cursor: z.iso.datetime({ offset: true }).nullable(),
  syncedAt: z.iso.datetime(),
});

function getCategoryKey(category) {
  return `catalog/parts/${category}`;
}

/** Returns null when the snapshot is newer. Rejects when the cache is missing or unreadable. */
async function readCache(storage, snapshotVersion) {
  const metadata = zMetadata.parse(JSON.parse(await storage.getItem(METADATA_KEY)));
  if (metadata.version < snapshotVersion) {
    return null;
  }
  if (metadata.version === snapshotVersion) {
    return metadata;
  }
  const entries = await storage.multiGet(CATEGORIES.map(getCategoryKey));
  const zParts = z.compile(zCatalogResponse.shape.parts);
  return { ...metadata, parts: entries.flatMap(([, text]) => zParts.parse(JSON.parse(text))) };
}

/** Replaces the bundled snapshot with the cache, when there is a usable one. */
export function loadCatalog() {
  return async (dispatch, getState, { storage, catalogSnapshot }) => {
    const cache = await readCache(storage, catalogSnapshot.version).catch(() => null);
    if (cache) {
      dispatch(catalogLoaded(cache));
    }
  };
}

export function saveCatalog(syncedAt) {
  return async (dispatch, getState, { storage }) => {
    const { version, storedVersion, cursor, removedIds } = selectCatalog(getState());
    try {
      if (version !== storedVersion) {
        // iOS has no atomic write of several keys, so the metadata marks a complete cache.
        await storage.removeItem(METADATA_KEY);
        for (const [category, parts] of Object.entries(selectPartsByCategory(getState()))) {
          await storage.setItem(getCategoryKey(category), JSON.stringify(parts));
        }
      }
      await storage.setItem(METADATA_KEY, JSON.stringify({ version, cursor, removedIds, syncedAt }));
      dispatch(catalogStored());
    } catch {
      // The new syncedAt was not stored either, so a later launch fetches the same changes again.
    }
  };
}
