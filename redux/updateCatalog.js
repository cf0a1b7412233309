import { refreshCachedParts } from './builds/refreshCachedParts';
import { syncCatalog } from './catalog/syncCatalog';

/** Syncs the catalog, then copies the parts that changed into the saved builds. */
export function updateCatalog() {
  return async (dispatch) => {
    await dispatch(syncCatalog());
    await dispatch(refreshCachedParts());
  };
}
