import times from 'lodash/times';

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
  queue.enqueueWrites([['key', 'value']]);
  await jest.runAllTimersAsync();
  expect(storage.values.size).toBe(0);

  queue.startWriting();
  await jest.runAllTimersAsync();
  expect(storage.values.get('key')).toBe('value');
});

describe('after startWriting', () => {
  beforeEach(() => queue.startWriting());

  test('calls multiSet synchronously', () => {
    const multiSet = jest.spyOn(storage, 'multiSet');

    queue.enqueueWrites([['key', 'value']]);

    expect(multiSet).toHaveBeenCalledWith([['key', 'value']]);
  });

  test('stores 120 values in three transactions', async () => {
    const multiSet = jest.spyOn(storage, 'multiSet');

    queue.enqueueWrites(times(120, (index) => [`key-${index}`, 'value']));
    await queue.flushWrites();

    expect(multiSet.mock.calls.map(([entries]) => entries.length)).toEqual([50, 50, 20]);
  });

  test('resolves flushWrites only when a value that arrived during a write is stored', async () => {
    queue.enqueueWrites([['key', 'first']]);
    queue.enqueueWrites([['key', 'second']]);

    await queue.flushWrites();

    expect(storage.values.get('key')).toBe('second');
  });

  test('stores the last value when an earlier write is slower', async () => {
    delayWritesBy([500, 1]);

    queue.enqueueWrites([['key', 'first']]);
    queue.enqueueWrites([['key', 'second']]);
    await jest.runAllTimersAsync();

    expect(storage.values.get('key')).toBe('second');
  });

  test('removes a key whose slower write is still in flight', async () => {
    delayWritesBy([500, 1]);

    queue.enqueueWrites([['key', 'value']]);
    queue.enqueueWrites([['key', null]]);
    await jest.runAllTimersAsync();

    expect(storage.values.has('key')).toBe(false);
  });

  test('does not delay one key behind another', async () => {
    delayWritesBy([500, 1]);

    queue.enqueueWrites([['slow', 'value']]);
    queue.enqueueWrites([['fast', 'value']]);
    await jest.advanceTimersByTimeAsync(1);

    expect([...storage.values.keys()]).toEqual(['fast']);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    queue.startWriting();
    storage.failWrites((key) => key === 'key');
    queue.enqueueWrites([['key', 'value']]);
    await jest.advanceTimersByTimeAsync(0);
  });

  test('reports the failure', () => {
    expect(onFailureChange.mock.calls).toEqual([[true]]);
  });

  test('keeps reporting the failure when another key is stored', async () => {
    queue.enqueueWrites([['other', 'value']]);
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

    queue.enqueueWrites([['key', 'newer']]);
    await jest.runAllTimersAsync();

    expect(storage.values.get('key')).toBe('newer');
  });

  test('restarts exhausted retries with the next write', async () => {
    await jest.runAllTimersAsync();
    storage.failWrites(false);

    queue.enqueueWrites([['other', 'value']]);
    await jest.runAllTimersAsync();

    expect(storage.values.get('key')).toBe('value');
  });
});
