import { loadBuilds } from './builds/persistence';
import { refreshCachedParts } from './builds/refreshCachedParts';
import { loadCompleteCatalog, loadInitialCatalog } from './catalog/loadCatalog';
import { loadSettings } from './settings/persistence';
import { updateCatalogIfDue } from './updateCatalog';

/** Loads what the first screen needs. */
export function launchApp() {
  return async (dispatch, getState, { writeQueue }) => {
    await Promise.all([dispatch(loadSettings()), dispatch(loadInitialCatalog())]);
    // Builds load last because their cached parts are compared with the catalog.
    await dispatch(loadBuilds());
    writeQueue.startWriting();
  };
}

/** Loads the rest of the catalog, and starts a sync if one is due. Runs once the first screen is shown. */
export function completeLaunch() {
  return async (dispatch) => {
    await dispatch(loadCompleteCatalog());
    await dispatch(refreshCachedParts());
    dispatch(updateCatalogIfDue());
  };
}

export function selectIsLaunched(state) {
  return state.builds.isLoaded;
}
