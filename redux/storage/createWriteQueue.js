const RETRY_DELAYS_MS = [1000, 3000, 10_000];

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

  async function storeValue(key, value) {
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      return true;
    } catch {
      return false;
    }
  }

  async function storeLatestValue(key) {
    let value;
    let isStored;
    do {
      value = pendingValues.get(key);
      isStored = await storeValue(key, value);
    } while (value !== pendingValues.get(key));

    activeWrites.delete(key);
    if (isStored) {
      recordSuccess(key);
    } else {
      recordFailure(key);
    }
  }

  function startWrite(key) {
    if (isStarted && !activeWrites.has(key)) {
      activeWrites.set(key, storeLatestValue(key));
    }
  }

  /** A `value` of null removes the key. */
  function enqueueWrite(key, value) {
    pendingValues.set(key, value);
    startWrite(key);
    retryCount = 0;
    scheduleRetry();
  }

  /** Attempts every pending write now. Resolves to whether all of them succeeded. */
  async function flushWrites() {
    clearTimeout(retryTimer);
    retryTimer = null;
    for (const key of pendingValues.keys()) {
      startWrite(key);
    }
    await Promise.all(activeWrites.values());
    return failedKeys.size === 0;
  }

  function startWriting() {
    isStarted = true;
    flushWrites();
  }

  return { enqueueWrite, flushWrites, startWriting, start: startWriting };
}
