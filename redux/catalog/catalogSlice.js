import { createSlice, freeze } from '@reduxjs/toolkit';

import { getCursor } from './catalogChanges';

// `parts` is frozen shallowly before it enters the state, which stops Immer from visiting every part.
export function createCatalogState({ version, parts, removedIds }) {
  return {
    version,
    parts: freeze([...parts]),
    removedIds,
    isComplete: true,
    cursor: getCursor(parts),
    syncedAt: null,
    // The version whose parts the next launch can read, from the cache or from the bundled snapshot.
    storedVersion: version,
    sync: { status: 'idle' },
    isSyncNoticeVisible: false,
  };
}

const catalogSlice = createSlice({
  name: 'catalog',
  initialState: createCatalogState({ version: 0, parts: [], removedIds: [] }),
  reducers: {
    catalogLoaded(state, { payload: catalog }) {
      freeze(catalog.parts);
      Object.assign(state, catalog, { storedVersion: catalog.version });
    },
    catalogChanged(state, { payload: catalog }) {
      freeze(catalog.parts);
      Object.assign(state, catalog);
    },
    catalogStored(state) {
      state.storedVersion = state.version;
    },
    syncStarted(state) {
      state.sync = { status: 'syncing' };
    },
    syncSucceeded(state, { payload: { syncedAt, changedPartCount } }) {
      state.syncedAt = syncedAt;
      state.sync = { status: 'succeeded', changedPartCount };
      state.isSyncNoticeVisible = false;
    },
    syncFailed(state, { payload: failureKind }) {
      state.sync = { status: 'failed', failureKind };
      // An app without a server address would show the notice at every launch, and its user cannot act on it.
      state.isSyncNoticeVisible = failureKind !== 'notConfigured';
    },
    syncNoticeDismissed(state) {
      state.isSyncNoticeVisible = false;
    },
  },
});

export const {
  catalogChanged,
  catalogLoaded,
  catalogStored,
  syncFailed,
  syncNoticeDismissed,
  syncStarted,
  syncSucceeded,
} = catalogSlice.actions;
export const catalogReducer = catalogSlice.reducer;
