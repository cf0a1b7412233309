import { readCache, removeUnusedCacheKeys } from './catalogCache';
import { catalogLoaded, getSnapshotCatalog } from './catalogSlice';
import { applyDifference, loadSnapshotParts } from './snapshotDifference';

const INITIAL_LIST_NAMES = ['initialParts', 'deletedIds', 'removedIds', 'skippedIds'];

/** Returns `snapshotParts` with the cache's `listNames` applied, or the snapshot alone when the cache is unusable. */
async function readCatalog(services, snapshotParts, listNames) {
  const cache = await readCache(services, listNames).catch(() => null);
  if (!cache) {
    return getSnapshotCatalog({ ...services.catalogSnapshot, parts: snapshotParts });
  }
  const { initialParts, deferredParts = [], deletedIds, removedIds, skippedIds } = cache.lists;
  const parts = applyDifference(snapshotParts, [...initialParts, ...deferredParts], deletedIds);
  return { ...cache.metadata, parts, removedIds, skippedIds };
}

/** Loads the priced parts, which the first list shows. */
export function loadInitialCatalog() {
  return async (dispatch, getState, services) => {
    const catalog = await readCatalog(services, services.catalogSnapshot.parts, INITIAL_LIST_NAMES);
    dispatch(catalogLoaded({ ...catalog, isComplete: false }));
  };
}

/** Loads all parts between frames, and then replaces the catalog in one step. */
export function loadCompleteCatalog() {
  return async (dispatch, getState, services) => {
    await removeUnusedCacheKeys(services);
    const snapshotParts = await loadSnapshotParts(services);
    const catalog = await readCatalog(services, snapshotParts, [...INITIAL_LIST_NAMES, 'deferredParts']);
    await services.scheduler.yieldToEventLoop();
    dispatch(catalogLoaded({ ...catalog, isComplete: true }));
  };
}
