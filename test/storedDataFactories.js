import times from 'lodash/times';
import uniqueId from 'lodash/uniqueId';

import { createMemoryStorage } from './createMemoryStorage';
import { formatBackup } from '../redux/backup/backupFile';
import { getBuildKey, serializeBuild } from '../redux/builds/storedBuild';
import { addItem, createOtherItem } from '../redux/builds/storedItems';

/** Returns a catalog snapshot or a sync response, which have the same shape. */
export function createCatalog(overrides = {}) {
  return { version: 1, revision: 'revision-1', isFull: false, parts: [], removedIds: [], skippedIds: [], ...overrides };
}

/** `parts`, `newItems` and `otherItems` are as `createBuild` takes `parts`, `items` and `otherItems`. */
export function createSavedBuild({ parts = [], newItems = [], otherItems = [], ...overrides } = {}) {
  const id = uniqueId('build-');
  return {
    id,
    name: `Test ${id}`,
    createdAt: '2027-01-03T00:00:00.000Z',
    updatedAt: '2027-01-03T00:00:00.000Z',
    inCompare: false,
    items: [...parts.map((part) => ({ part })), ...newItems].reduce(addItem, []),
    otherItems: otherItems.map((otherItem) => createOtherItem({ id: uniqueId('other-'), ...otherItem })),
    ...overrides,
  };
}

export function createSavedBuilds(buildCount, overrides) {
  return times(buildCount, () => createSavedBuild(overrides));
}

export function createStorageWithBuilds(builds) {
  return createMemoryStorage(Object.fromEntries(builds.map((build) => [getBuildKey(build.id), serializeBuild(build)])));
}

export function createBackupText(builds) {
  return formatBackup(builds.map((build) => JSON.stringify(build)));
}

/** Returns what `files.pickFile` resolves to. */
export function createPickedFile(text) {
  return { sizeBytes: text.length, readText: async () => text };
}
