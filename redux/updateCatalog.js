import { resetCachedParts } from './builds/refreshCachedParts';
import { selectIsSyncDue } from './catalog/selectors';
import { syncCatalog } from './catalog/syncCatalog';

/** Syncs the catalog, then copies the parts that changed into the saved builds. */
export function updateCatalog() {
  return async (dispatch) => {
    if (await dispatch(syncCatalog())) {
      await dispatch(resetCachedParts());
    }
  };
}

export function updateCatalogIfDue() {
  return async (dispatch, getState, { clock }) => {
    if (selectIsSyncDue(getState(), clock.getNow())) {
      await dispatch(updateCatalog());
    }
  };
}
