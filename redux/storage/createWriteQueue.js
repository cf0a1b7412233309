import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

const RETRY_DELAYS_MS = [1000, 3000, 10_000];

// Each storage call is one transaction.
const MAX_BATCH_SIZE = 50;

/** Resolves to whether every `[key, value]` pair was stored. */
async function storeEntries(storage, entries) {
  const [removals, updates] = partition(entries, ([, value]) => value === null);
  try {
    if (updates.length > 0) {
      await storage.multiSet(updates);
    }
    if (removals.length > 0) {
      await storage.multiRemove(removals.map(([key]) => key));
    }
    return true;
  } catch {
    return false;
  }
}

/**
 * Writes values to `storage` with at most one operation in flight per key, so an older value never replaces a newer
 * one. A value whose write failed stays pending: it is retried after each of RETRY_DELAYS_MS, a schedule that every
 * new write restarts, and by `flushWrites`. Nothing is written before `startWriting`.
 */
export function createWriteQueue(storage, { onFailureChange }) {
  const pendingValues = new Map();
  const activeWrites = new Map();
  const failedKeys = new Set();
  let isStarted = false;
  let retryCount = 0;
  let retryTimer = null;

  function scheduleRetry() {
    if (failedKeys.size > 0 && retryTimer === null && retryCount < RETRY_DELAYS_MS.length) {
      retryTimer = setTimeout(flushWrites, RETRY_DELAYS_MS[retryCount]);
      retryCount += 1;
    }
  }

  function recordFailure(key) {
    if (failedKeys.size === 0) {
      onFailureChange(true);
    }
    failedKeys.add(key);
    scheduleRetry();
  }

  function recordSuccess(key) {
    pendingValues.delete(key);
    if (failedKeys.delete(key) && failedKeys.size === 0) {
      onFailureChange(false);
    }
  }

  /** Resolves once each of `keys` has had an attempt with its latest value. */
  async function storeBatch(keys) {
    const entries = keys.map((key) => [key, pendingValues.get(key)]);
    const isStored = await storeEntries(storage, entries);

    keys.forEach((key) => activeWrites.delete(key));
    const [latestEntries, outdatedEntries] = partition(entries, ([key, value]) => pendingValues.get(key) === value);
    latestEntries.forEach(([key]) => (isStored ? recordSuccess(key) : recordFailure(key)));
    await Promise.all(startBatches(outdatedEntries.map(([key]) => key)));
  }

  /** Returns the promises of the batches. A key with an operation in flight is left to that operation. */
  function startBatches(keys) {
    const idleKeys = keys.filter((key) => isStarted && !activeWrites.has(key));
    return chunk(idleKeys, MAX_BATCH_SIZE).map((batchKeys) => {
      const batch = storeBatch(batchKeys);
      batchKeys.forEach((key) => activeWrites.set(key, batch));
      return batch;
    });
  }

  /** `entries` are `[key, value]` pairs. A `value` of null removes the key. */
  function enqueueWrites(entries) {
    entries.forEach(([key, value]) => pendingValues.set(key, value));
    startBatches(entries.map(([key]) => key));
    retryCount = 0;
    scheduleRetry();
  }

  /** Attempts every pending write now. Resolves to whether all of them succeeded. */
  async function flushWrites() {
    clearTimeout(retryTimer);
    retryTimer = null;
    startBatches([...pendingValues.keys()]);
    await Promise.all(activeWrites.values());
    return failedKeys.size === 0;
  }

  function startWriting() {
    isStarted = true;
    flushWrites();
  }

  return { enqueueWrites, flushWrites, startWriting };
}
