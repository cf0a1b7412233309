import { loadBuilds } from './builds/persistence';
import { loadCatalog } from './catalog/persistence';
import { selectIsSyncDue } from './catalog/selectors';
import { loadSettings } from './settings/persistence';
import { updateCatalog } from './updateCatalog';

export function launchApp() {
  return async (dispatch, getState, { clock, writeQueue }) => {
    await Promise.all([dispatch(loadSettings()), dispatch(loadCatalog())]);
    // Builds load last because their cached parts are compared with the catalog.
    await dispatch(loadBuilds());
    writeQueue.start();

    if (selectIsSyncDue(getState(), clock.getNow())) {
      dispatch(updateCatalog());
    }
  };
}

export function selectIsLaunched(state) {
  return state.builds.isLoaded;
}
