import { randomUUID } from 'node:crypto';

import { expo as appConfig } from '../../app.json';
import catalogSnapshot from '../../assets/catalog.json';
import { storeBuilds } from '../../dev/storeBuilds';
import { loadCompleteCatalog } from '../../redux/catalog/loadCatalog';
import { syncCatalog } from '../../redux/catalog/syncCatalog';
import { createStore } from '../../redux/createStore';
import { scheduler } from '../../src/infrastructure/services/scheduler';
import { createMemoryStorage } from '../../test/createMemoryStorage';

/** Returns the `{ key: text }` entries that the app stores for `builds` and, if given, after receiving `catalog`. */
export async function createStorageEntries({ builds, catalog }) {
  const storage = createMemoryStorage();
  // Strictly increasing, so that the order of the builds is the same in every run.
  let nowMs = Date.now() - builds.length;
  const services = {
    storage,
    catalogSnapshot,
    catalogClient: { fetchCatalogChanges: async () => ({ ...catalog, skippedIds: [] }) },
    scheduler,
    clock: { getNow: () => new Date((nowMs += 1)) },
    idGenerator: { generateId: randomUUID },
    device: { languageCode: 'en', appVersion: appConfig.version },
  };
  if (catalog) {
    const { dispatch } = createStore(services);
    await dispatch(loadCompleteCatalog());
    await dispatch(syncCatalog());
  }
  await storeBuilds(services, builds);
  return Object.fromEntries(storage.values);
}
