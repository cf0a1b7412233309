import { removeUnusedCacheKeys, writeCache } from './catalogCache';
import { applyResponse, countChangedParts } from './catalogChanges';
import { catalogChanged, syncDeferred, syncFailed, syncStarted, syncSucceeded } from './catalogSlice';
import { selectCatalog } from './selectors';
import { getDifference, indexPartsById, loadSnapshotParts } from './snapshotDifference';

/** Stores `catalog` with `response` applied. Resolves to the new catalog, or to null when a write failed. */
async function storeResponse(services, catalog, response) {
  const { clock, scheduler } = services;
  const snapshotPartsById = indexPartsById(await loadSnapshotParts(services));
  // Each pass over all parts takes most of a frame.
  await scheduler.yieldToEventLoop();
  const nextCatalog = {
    ...(await applyResponse(catalog, response, { snapshotPartsById, scheduler })),
    syncedAt: clock.getNow().toISOString(),
  };
  await scheduler.yieldToEventLoop();
  const { parts, removedIds, skippedIds, ...metadata } = nextCatalog;
  const lists = { ...getDifference(snapshotPartsById, parts), removedIds, skippedIds };
  try {
    await writeCache(services, { metadata, lists });
    return nextCatalog;
  } catch {
    return null;
  } finally {
    await removeUnusedCacheKeys(services);
  }
}

/**
 * Resolves to whether the catalog now equals the server's. A failure is recorded in the state and changes nothing
 * else. Does nothing while another sync runs, and is deferred while the catalog is loading.
 */
export function syncCatalog() {
  return async (dispatch, getState, services) => {
    const catalog = selectCatalog(getState());
    if (!catalog.isComplete) {
      dispatch(syncDeferred());
      return false;
    }
    if (catalog.sync.status === 'syncing') {
      return false;
    }
    dispatch(syncStarted());

    let response;
    try {
      response = await services.catalogClient.fetchCatalogChanges({
        revision: catalog.revision,
        updatedAfter: catalog.cursor,
      });
    } catch (error) {
      dispatch(syncFailed(error.kind ?? 'network'));
      return false;
    }
    const nextCatalog = await storeResponse(services, catalog, response);
    if (!nextCatalog) {
      dispatch(syncFailed('storage'));
      return false;
    }

    const changedPartCount = await countChangedParts(catalog.parts, nextCatalog.parts, services.scheduler);
    await services.scheduler.yieldToEventLoop();
    dispatch(catalogChanged(nextCatalog));
    dispatch(syncSucceeded(changedPartCount));
    return true;
  };
}
