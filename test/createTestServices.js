import uniqueId from 'lodash/uniqueId';

import { createMemoryStorage } from './createMemoryStorage';
import { createCompleteParts } from './partFactories';
import { createCatalog } from './storedDataFactories';

const START_TIME_MS = Date.parse('2027-01-15T03:00:00Z');

// Shared by all services of a test file, so that time also advances across a relaunch.
let clockReadCount = 0;

function getNow() {
  clockReadCount += 1;
  return new Date(START_TIME_MS + clockReadCount);
}

/** The catalog holds one factory part per category unless `overrides` has a `catalogSnapshot`. */
export function createTestServices(overrides = {}) {
  const { catalogSnapshot = createCatalog({ parts: createCompleteParts() }) } = overrides;
  return {
    storage: createMemoryStorage(),
    catalogClient: {
      fetchCatalogChanges: jest.fn(async ({ revision }) =>
        createCatalog({ version: catalogSnapshot.version, revision }),
      ),
    },
    browser: { openUrl: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}), readText: jest.fn(async () => '') },
    sharing: { shareText: jest.fn(async () => 'shared') },
    haptics: { signalSelection: jest.fn(), signalFailure: jest.fn() },
    files: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    images: { capturePng: jest.fn(async () => 'UE5H') },
    // Never yields, so that no test depends on the speed of the machine.
    scheduler: {
      mapInTimeSlices: async (elements, mapElement) => elements.map((element) => mapElement(element)),
      yieldToEventLoop: async () => {},
    },
    clock: { getNow },
    idGenerator: { generateId: () => uniqueId('id-') },
    device: { languageCode: 'en', appVersion: '1.0.0' },
    splashScreen: { hide: jest.fn() },
    ...overrides,
    catalogSnapshot,
  };
}
