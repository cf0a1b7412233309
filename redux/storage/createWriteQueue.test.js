import { createWriteQueue } from './createWriteQueue';
import { createMemoryStorage } from '../../test/createMemoryStorage';

let storage;
let onFailureChange;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  onFailureChange = jest.fn();
  queue = createWriteQueue(storage, { onFailureChange });
});

afterEach(() => jest.useRealTimers());

function delayWritesBy(delaysMs) {
  storage.delayWrites(() => new Promise((resolve) => setTimeout(resolve, delaysMs.shift())));
}

test('holds a write until startWriting', async () => {
  queue.enqueueWrite('key', 'value');
  await jest.runAllTimersAsync();
  expect(storage.values.size).toBe(0);

  queue.startWriting();
  await jest.runAllTimersAsync();
  expect(storage.values.get('key')).toBe('value');
});

describe('after startWriting', () => {
  beforeEach(() => queue.startWriting());

  test('calls setItem synchronously', () => {
    const setItem = jest.spyOn(storage, 'setItem');

    queue.enqueueWrite('key', 'value');

    expect(setItem).toHaveBeenCalledWith('key', 'value');
  });

  test('stores the last value when an earlier write is slower', async () => {
    delayWritesBy([500, 1]);

    queue.enqueueWrite('key', 'first');
    queue.enqueueWrite('key', 'second');
    await jest.runAllTimersAsync();

    expect(storage.values.get('key')).toBe('second');
  });

  test('removes a key whose slower write is still in flight', async () => {
    delayWritesBy([500, 1]);

    queue.enqueueWrite('key', 'value');
    queue.enqueueWrite('key', null);
    await jest.runAllTimersAsync();

    expect(storage.values.has('key')).toBe(false);
  });

  test('does not delay one key behind another', async () => {
    delayWritesBy([500, 1]);

    queue.enqueueWrite('slow', 'value');
    queue.enqueueWrite('fast', 'value');
    await jest.advanceTimersByTimeAsync(1);

    expect([...storage.values.keys()]).toEqual(['fast']);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    queue.startWriting();
    storage.failWrites((key) => key === 'key');
    queue.enqueueWrite('key', 'value');
    await jest.advanceTimersByTimeAsync(0);
  });

  test('reports the failure', () => {
    expect(onFailureChange.mock.calls).toEqual([[true]]);
  });

  test('keeps reporting the failure when another key is stored', async () => {
    queue.enqueueWrite('other', 'value');
    await jest.runAllTimersAsync();

    expect(onFailureChange).toHaveBeenLastCalledWith(true);
  });

  test('resolves flushWrites to false while storage fails', async () => {
    expect(await queue.flushWrites()).toBe(false);
  });

  test('retries automatically', async () => {
    storage.failWrites(false);

    await jest.advanceTimersByTimeAsync(1000);

    expect(storage.values.get('key')).toBe('value');
  });

  test('clears the failure when a retry succeeds', async () => {
    storage.failWrites(false);

    await queue.flushWrites();

    expect(onFailureChange).toHaveBeenLastCalledWith(false);
  });

  test('never retries a value that a newer one replaced', async () => {
    storage.failWrites(false);

    queue.enqueueWrite('key', 'newer');
    await jest.runAllTimersAsync();

    expect(storage.values.get('key')).toBe('newer');
  });

  test('restarts exhausted retries with the next write', async () => {
    await jest.runAllTimersAsync();
    storage.failWrites(false);

    queue.enqueueWrite('other', 'value');
    await jest.runAllTimersAsync();

    expect(storage.values.get('key')).toBe('value');
  });
});
