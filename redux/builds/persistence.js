import { isAnyOf } from '@reduxjs/toolkit';

import { buildDeleted, buildsAdded, buildsChanged, buildsLoaded, buildsLoadFailed } from './buildsSlice';
import { refreshCachedParts } from './refreshCachedParts';
import { selectSavedBuildsById } from './selectors';
import { BUILD_KEY_PREFIX, getBuildKey, parseStoredBuild, serializeBuild } from './storedBuild';
import { selectPartsById } from '../catalog/selectors';

/** Returns `[key, text]` pairs, with an undefined `text` where the read failed. */
async function readEntries(storage, keys) {
  try {
    return await storage.multiGet(keys);
  } catch {
    // One unreadable value fails the whole multiGet.
    return Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => undefined)]));
  }
}

async function readBuilds(state, { scheduler, storage }) {
  const partsById = selectPartsById(state);
  const loadedKeys = new Set([...selectSavedBuildsById(state).keys()].map(getBuildKey));
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(BUILD_KEY_PREFIX) && !loadedKeys.has(key));

  const results = await scheduler.mapInTimeSlices(await readEntries(storage, keys), ([key, text]) => ({
    key,
    ...(text === undefined ? { failureKind: 'readFailed' } : parseStoredBuild(key, text, partsById)),
  }));
  return {
    builds: results.flatMap(({ build }) => build ?? []),
    unreadable: results.filter(({ failureKind }) => failureKind),
  };
}

/** Loads the stored builds that the state does not hold yet, so it can run again after a failed read. */
export function loadBuilds() {
  return async (dispatch, getState, services) => {
    const result = await readBuilds(getState(), services).catch(() => null);
    dispatch(result ? buildsLoaded(result) : buildsLoadFailed());
    dispatch(refreshCachedParts());
  };
}

/** Writes each build that an action changed as the state now holds it, and removes the key of a deleted one. */
export const saveBuildsListener = {
  matcher: isAnyOf(buildsAdded, buildsChanged, buildDeleted),
  effect(action, { extra, getState }) {
    const buildsById = selectSavedBuildsById(getState());
    const buildIds = buildDeleted.match(action) ? [action.payload] : action.payload.map((build) => build.id);
    const getValue = (buildId) => (buildsById.has(buildId) ? serializeBuild(buildsById.get(buildId)) : null);
    extra.writeQueue.enqueueWrites(buildIds.map((buildId) => [getBuildKey(buildId), getValue(buildId)]));
  },
};
