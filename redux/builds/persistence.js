import { buildsLoaded, buildsLoadFailed } from './buildsSlice';
import { refreshCachedParts } from './refreshCachedParts';
import { selectSavedBuildsById } from './selectors';
import { BUILD_KEY_PREFIX, getBuildKey, parseStoredBuild } from './storedBuild';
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
