import * as fc from 'fast-check';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { OFFLINE_CATALOG_CLIENT } from './catalogFixtures';
import { createCatalogServerModel } from './createCatalogServerModel';
import { createMemoryStorage } from './createMemoryStorage';
import { launchTestStore } from './launchTestStore';
import { createCpu, createGpu, createPsu, createStorage } from './partFactories';
import { createCatalog, createSavedBuild, createStorageWithBuilds } from './storedDataFactories';
import { selectBuildItems } from '../redux/builds/selectors';
import { selectCatalog } from '../redux/catalog/selectors';
import { updateCatalog } from '../redux/updateCatalog';

const UNPRICED = { priceJpy: null, priceDate: null };

const bundledParts = [createCpu(), createGpu(), createPsu(UNPRICED)];
const importableParts = [...bundledParts, createStorage(), createStorage(), createStorage()];
const build = createSavedBuild({ parts: bundledParts });

function launchOffline({ releases }, releaseIndex, storage) {
  const snapshot = releases[releaseIndex];
  const [unpricedParts, parts] = partition(snapshot.parts, (part) => part.priceJpy === null);
  return launchTestStore({
    storage,
    catalogSnapshot: { ...snapshot, parts, deferredChunks: [() => unpricedParts] },
    catalogClient: { ...OFFLINE_CATALOG_CLIENT },
    device: { languageCode: 'en', appVersion: `1.${releaseIndex}.0` },
  });
}

async function syncApp({ app, server }) {
  app.services.catalogClient.fetchCatalogChanges = server.fetchCatalogChanges;
  await app.dispatch(updateCatalog());
}

async function switchRelease(system, releaseIndex, storage = system.app.storage) {
  system.app = await launchOffline(system, releaseIndex, storage);
  system.releaseIndex = releaseIndex;
}

function pickElement(elements, number) {
  return elements[number % elements.length];
}

// An operation takes the system and a random number. Every import raises the price, so a lower one is an older copy.
const FORWARD_OPERATIONS = {
  importPart: ({ server }, number) =>
    server.importPart((updatedAt) => ({
      ...pickElement(importableParts, number),
      priceJpy: Date.parse(updatedAt) / 3600_000,
      priceDate: updatedAt.slice(0, 10),
      updatedAt,
    })),
  removePart: ({ server }, number) => server.removePart(pickElement(importableParts, number).id),
  syncApp,
  async importPartAndSync(system, number) {
    FORWARD_OPERATIONS.importPart(system, number);
    await syncApp(system);
  },
  async syncWithFailedWrite(system, number) {
    let writeCount = 0;
    system.app.storage.failWrites((key) => key.startsWith('catalog/') && (writeCount += 1) > number % 4);
    await syncApp(system);
    system.app.storage.failWrites(false);
  },
  relaunchApp: (system) => switchRelease(system, system.releaseIndex),
  upgradeApp: (system) => switchRelease(system, system.releases.push(system.server.getSnapshot()) - 1),
  installOtherRelease: (system, number) => switchRelease(system, number % system.releases.length),
  async moveToNewPhone(system, number) {
    const backupText = await system.app.exportBackupText();
    await switchRelease(system, number % system.releases.length, createMemoryStorage());
    await system.app.restoreBackupText(backupText);
  },
};

const BACKWARD_OPERATIONS = {
  restoreDatabase: ({ server }, number) => server.restoreDatabase(number),
  seedDatabase: ({ server, releases }, number) => server.seedDatabase(pickElement(releases, number)),
  importIntoNewDatabase: ({ server, releases }, number) => server.importIntoNewDatabase(pickElement(releases, number)),
};

const OPERATIONS = { ...FORWARD_OPERATIONS, ...BACKWARD_OPERATIONS };

function assertForSequences(operations, checkSequence) {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat(11));
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
    const snapshot = createCatalog({ parts: bundledParts });
    const system = { server: createCatalogServerModel(snapshot), releases: [snapshot] };
    await switchRelease(system, 0, createStorageWithBuilds([build]));
    await checkSequence(system, steps);
  });
  return fc.assert(property, { numRuns: 50 });
}

function getContent({ version, revision, parts, removedIds }) {
  const partContents = parts.map((part) => omit(part, 'updatedAt'));
  return { version, revision, parts: sortBy(partContents, 'id'), removedIds: sortBy(removedIds) };
}

function getBuildParts({ app }) {
  return app.select(selectBuildItems, build.id).map((item) => item.part);
}

function expectAppToEqualServer(system) {
  const snapshot = system.server.getSnapshot();
  expect(getContent(system.app.select(selectCatalog))).toEqual(getContent(snapshot));
  for (const part of getBuildParts(system)) {
    expect(part.priceJpy).toBe((snapshot.parts.find(({ id }) => id === part.id) ?? part).priceJpy);
  }
}

test('after any sequence, one sync makes the catalog and the build equal to the server, also after a relaunch', () =>
  assertForSequences(OPERATIONS, async (system, steps) => {
    for (const [operationName, number] of steps) {
      await OPERATIONS[operationName](system, number);
    }

    await syncApp(system);

    expectAppToEqualServer(system);
    await OPERATIONS.relaunchApp(system);
    expectAppToEqualServer(system);
  }));

test('a build never returns to an older copy of a part while the server does not go back', () =>
  assertForSequences(FORWARD_OPERATIONS, async (system, steps) => {
    for (const [operationName, number] of steps) {
      const previousParts = getBuildParts(system);

      await OPERATIONS[operationName](system, number);

      getBuildParts(system).forEach((part, index) => {
        expect(part.priceJpy ?? 0).toBeGreaterThanOrEqual(previousParts[index].priceJpy ?? 0);
      });
    }
  }));
