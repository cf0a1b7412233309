/**
 * An in-memory stand-in for AsyncStorage. A test injects faults through its properties:
 * - `values`, the Map of stored text, can be read and corrupted directly.
 * - `failReads` and `failWrites` take a boolean, or a predicate of the key.
 * - `delayReads` and `delayWrites` take a function of the key whose promise each operation awaits.
 */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const faults = { read: { failure: false }, write: { failure: false } };

  async function applyFaults(operation, key) {
    const { failure, waitForDelay } = faults[operation];
    await waitForDelay?.(key);
    if (typeof failure === 'function' ? failure(key) : failure) {
      throw new Error(`Injected ${operation} failure: key=${key}`);
    }
  }

  async function getItem(key) {
    await applyFaults('read', key);
    return values.get(key) ?? null;
  }

  async function setItem(key, value) {
    await applyFaults('write', key);
    values.set(key, value);
  }

  async function removeItem(key) {
    await applyFaults('write', key);
    values.delete(key);
  }

  return {
    getItem,
    async getAllKeys() {
      await applyFaults('read', '');
      return [...values.keys()];
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    setItem,
    multiSet: (entries) => Promise.all(entries.map(([key, value]) => setItem(key, value))),
    removeItem,
    multiRemove: (keys) => Promise.all(keys.map(removeItem)),

    values,
    failReads(failure = true) {
      faults.read.failure = failure;
    },
    failWrites(failure = true) {
      faults.write.failure = failure;
    },
    delayReads(waitForDelay) {
      faults.read.waitForDelay = waitForDelay;
    },
    delayWrites(waitForDelay) {
      faults.write.waitForDelay = waitForDelay;
    },
  };
}
