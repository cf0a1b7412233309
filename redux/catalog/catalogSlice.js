import { createSlice, freeze } from '@reduxjs/toolkit';

import { getCursor } from './catalogChanges';

/** Returns the catalog of a device that has never synced. */
export function getSnapshotCatalog({ version, revision, parts, removedIds }) {
  return {
    version,
    revision,
    cursor: getCursor(parts),
    syncedAt: null,
    // Frozen shallowly before it enters the state, which stops Immer from visiting every part.
    parts: freeze([...parts]),
    removedIds,
    // The parts whose current version this app cannot read.
    skippedIds: [],
  };
}

export function createCatalogState(snapshot) {
  return {
    ...getSnapshotCatalog(snapshot),
    isComplete: false,
    sync: { status: 'idle' },
    // 'hidden', 'visible' or 'dismissed'. A dismissed notice stays away until a sync has succeeded.
    syncNotice: 'hidden',
  };
}

function assignCatalog(state, catalog) {
  freeze(catalog.parts);
  Object.assign(state, catalog);
}

const catalogSlice = createSlice({
  name: 'catalog',
  initialState: createCatalogState({ version: 0, revision: null, parts: [], removedIds: [] }),
  reducers: {
    catalogLoaded(state, { payload: catalog }) {
      assignCatalog(state, catalog);
    },
    catalogChanged(state, { payload: catalog }) {
      assignCatalog(state, catalog);
    },
    syncDeferred(state) {
      state.sync = { status: 'deferred' };
    },
    syncStarted(state) {
      state.sync = { status: 'syncing' };
    },
    syncSucceeded(state, { payload: changedPartCount }) {
      state.sync = { status: 'succeeded', changedPartCount, skippedPartCount: state.skippedIds.length };
      state.syncNotice = 'hidden';
    },
    syncFailed(state, { payload: failureKind }) {
      state.sync = { status: 'failed', failureKind };
      // An app without a server address would show the notice at every launch, and its user cannot act on it.
      if (state.syncNotice === 'hidden' && failureKind !== 'notConfigured') {
        state.syncNotice = 'visible';
      }
    },
    syncNoticeDismissed(state) {
      state.syncNotice = 'dismissed';
    },
  },
});

export const {
  catalogChanged,
  catalogLoaded,
  syncDeferred,
  syncFailed,
  syncNoticeDismissed,
  syncStarted,
  syncSucceeded,
} = catalogSlice.actions;
export const catalogReducer = catalogSlice.reducer;
