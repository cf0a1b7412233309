import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { buildsAdded, buildsChanged, buildsLoaded, buildsReducer } from './builds/buildsSlice';
import { saveBuildsListener } from './builds/persistence';
import { catalogChanged, catalogLoaded, catalogReducer, createCatalogState } from './catalog/catalogSlice';
import { saveSettingsListener } from './settings/persistence';
import { createSettingsState, settingsReducer } from './settings/settingsSlice';
import { createWriteQueue } from './storage/createWriteQueue';
import { saveFailureChanged, storageReducer } from './storage/storageSlice';

const DEVELOPMENT_CHECKS = {
  // Immer freezes every slice, and this check skips frozen values.
  immutableCheck: false,
  // The ignored values hold thousands of parts, which come from JSON and so are serializable.
  serializableCheck: {
    ignoredPaths: ['catalog.parts', 'builds.saved'],
    ignoredActions: [buildsAdded, buildsChanged, buildsLoaded, catalogChanged, catalogLoaded].map(({ type }) => type),
    warnAfter: 1000,
  },
};

/** Thunks and listeners receive `services` and the store's `writeQueue` as `extra`. */
export function createStore(services) {
  const writeQueue = createWriteQueue(services.storage, {
    onFailureChange: (hasFailure) => store.dispatch(saveFailureChanged(hasFailure)),
  });
  const extra = { ...services, writeQueue };

  const listeners = createListenerMiddleware({ extra });
  listeners.startListening(saveBuildsListener);
  listeners.startListening(saveSettingsListener);

  const store = configureStore({
    reducer: { builds: buildsReducer, catalog: catalogReducer, settings: settingsReducer, storage: storageReducer },
    preloadedState: {
      catalog: createCatalogState(services.catalogSnapshot),
      settings: createSettingsState(services.device.languageCode),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra }, ...DEVELOPMENT_CHECKS }).prepend(listeners.middleware),
  });
  return store;
}
