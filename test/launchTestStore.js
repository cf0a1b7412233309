import { createTestServices } from './createTestServices';
import { createCatalog, createPickedFile } from './storedDataFactories';
import { exportBackup } from '../redux/backup/exportBackup';
import { planRestore } from '../redux/backup/planRestore';
import { restoreBuilds } from '../redux/backup/restoreBuilds';
import { createStore } from '../redux/createStore';
import { completeLaunch, launchApp } from '../redux/launchApp';
import { updateCatalog } from '../redux/updateCatalog';

/** Resolves once every promise that waits for no timer or injected delay has settled. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Launches a store without rendering the app. The catalog is empty unless `overrides` has a `catalogSnapshot`. */
export async function launchTestStore(overrides = {}) {
  const services = createTestServices({ catalogSnapshot: createCatalog(), ...overrides });
  const { dispatch, getState } = createStore(services);
  await dispatch(launchApp());
  await dispatch(completeLaunch());
  await flushPromises();

  return {
    dispatch,
    services,
    storage: services.storage,
    select: (selector, ...args) => selector(getState(), ...args),

    /** Launches a second store on the same storage. */
    async relaunch(nextOverrides = {}) {
      await flushPromises();
      return launchTestStore({ ...overrides, storage: services.storage, ...nextOverrides });
    },
    async receiveCatalogChanges(changes) {
      const version = getState().catalog.version + 1;
      services.catalogClient.fetchCatalogChanges.mockResolvedValueOnce(
        createCatalog({ version, revision: `revision-${version}`, ...changes }),
      );
      await dispatch(updateCatalog());
    },
    async exportBackupText() {
      await dispatch(exportBackup());
      return services.files.shareFile.mock.lastCall[0].content;
    },
    async restoreBackupText(text) {
      const { newBuilds } = await dispatch(planRestore(createPickedFile(text)));
      return dispatch(restoreBuilds(newBuilds));
    },
  };
}
