import { createSelector } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import { CATEGORIES } from './categories';
import { indexPartsById } from './snapshotDifference';

const SYNC_INTERVAL_HOURS = 24;

export function selectCatalog(state) {
  return state.catalog;
}

export function selectAllParts(state) {
  return state.catalog.parts;
}

/** False while the parts without a price are still loading, just after the launch. */
export function selectIsCatalogComplete(state) {
  return state.catalog.isComplete;
}

export const selectPartsByCategory = createSelector([selectAllParts], (parts) => {
  const partsByCategory = Object.fromEntries(CATEGORIES.map((category) => [category, []]));
  for (const part of parts) {
    partsByCategory[part.category].push(part);
  }
  return partsByCategory;
});

export const selectPartsById = createSelector([selectAllParts], indexPartsById);

export function selectPartById(state, partId) {
  return selectPartsById(state).get(partId);
}

export const selectRemovedIds = createSelector([(state) => state.catalog.removedIds], (partIds) => new Set(partIds));

export const selectSkippedIds = createSelector([(state) => state.catalog.skippedIds], (partIds) => new Set(partIds));

/**
 * Returns `{ status: 'idle' | 'deferred' | 'syncing' | 'succeeded' | 'failed' }`, with `changedPartCount` and
 * `skippedPartCount` after a success, and `failureKind` after a failure.
 */
export function selectSync(state) {
  return state.catalog.sync;
}

export function selectIsSyncPending(state) {
  return ['deferred', 'syncing'].includes(state.catalog.sync.status);
}

export function selectIsSyncNoticeVisible(state) {
  return state.catalog.syncNotice === 'visible';
}

export function selectIsSyncDue(state, now) {
  const { syncedAt, sync } = state.catalog;
  if (syncedAt === null || sync.status === 'deferred') {
    return true;
  }
  const elapsedHours = dayjs(now).diff(syncedAt, 'hour', true);
  return elapsedHours < 0 || elapsedHours > SYNC_INTERVAL_HOURS;
}
