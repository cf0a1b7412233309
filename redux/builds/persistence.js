import chunk from 'lodash/chunk';

import { buildsChanged, buildsLoaded, buildsLoadFailed } from './buildsSlice';
import { getCurrentPart } from './resolveItems';
import { selectSavedBuildsById } from './selectors';
import { BUILD_KEY_PREFIX, getBuildKey, parseStoredBuild, serializeBuild } from './storedBuild';
import { selectPartsById } from '../catalog/selectors';

const REFRESH_BATCH_SIZE = 50;

/** Writes the build as the state holds it now, or removes its key when the state no longer holds it. */
export function saveBuild(buildId) {
  return (dispatch, getState, { writeQueue }) => {
    const build = selectSavedBuildsById(getState()).get(buildId);
    writeQueue.write(getBuildKey(buildId), build ? serializeBuild(build) : null);
  };
}

/** Returns `[key, text]` pairs, with an undefined `text` where the read failed. */
async function readEntries(storage, keys) {
  try {
    return await storage.multiGet(keys);
  } catch {
    // One unreadable value fails the whole multiGet.
    return Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => undefined)]));
  }
}

async function readBuilds(storage, state) {
  const partsById = selectPartsById(state);
  const loadedKeys = new Set([...selectSavedBuildsById(state).keys()].map(getBuildKey));
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(BUILD_KEY_PREFIX) && !loadedKeys.has(key));
  const builds = [];
  const unreadable = [];

  for (const [key, text] of await readEntries(storage, keys)) {
    const { build, failureKind } =
      text === undefined ? { failureKind: 'readFailed' } : parseStoredBuild(key, text, partsById);
    if (build) {
      builds.push(build);
    } else {
      unreadable.push({ key, failureKind });
    }
  }
  return { builds, unreadable };
}

/** Loads the stored builds that the state does not hold yet, so it can run again after a failed read. */
export function loadBuilds() {
  return async (dispatch, getState, { storage }) => {
    const result = await readBuilds(storage, getState()).catch(() => null);
    dispatch(result ? buildsLoaded(result) : buildsLoadFailed());
    dispatch(refreshCachedParts());
  };
}

function isCachedPartStale(item, partsById) {
  return Boolean(item.cachedPart) && item.cachedPart.updatedAt !== getCurrentPart(item, partsById).updatedAt;
}

function refreshBuilds(buildIds) {
  return (dispatch, getState) => {
    const buildsById = selectSavedBuildsById(getState());
    const partsById = selectPartsById(getState());
    const refreshItem = (item) => (item.cachedPart ? { ...item, cachedPart: getCurrentPart(item, partsById) } : item);
    const builds = buildIds
      .map((buildId) => buildsById.get(buildId))
      .filter((build) => build?.items.some((item) => isCachedPartStale(item, partsById)))
      .map((build) => ({ ...build, items: build.items.map(refreshItem) }));

    if (builds.length > 0) {
      dispatch(buildsChanged(builds));
      builds.forEach((build) => dispatch(saveBuild(build.id)));
    }
  };
}

/** Replaces each `cachedPart` that the catalog has changed. This is not an edit: `updatedAt` stays. */
export function refreshCachedParts() {
  return async (dispatch, getState, { scheduler }) => {
    const batches = chunk([...selectSavedBuildsById(getState()).keys()], REFRESH_BATCH_SIZE);
    await scheduler.mapInTimeSlices(batches, (buildIds) => dispatch(refreshBuilds(buildIds)));
  };
}
