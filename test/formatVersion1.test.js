// Every release must open these fixtures. Never regenerate them: add new ones for a new format version.
import { createMemoryStorage } from './createMemoryStorage';
import backup from './fixtures/backupV1.json';
import storedBuild from './fixtures/storedBuildV1.json';
import { launchTestStore } from './launchTestStore';
import { selectBuildItems, selectSavedBuilds } from '../redux/builds/selectors';

const EXPECTED_ITEMS = [
  { slot: 'cpu', priceOverrideJpy: 29800, part: { name: 'Core Ultra 5 245K', specs: { socket: 'LGA1851' } } },
  { slot: 'motherboard', priceOverrideJpy: null },
  { slot: 'memory', quantity: 2 },
  { slot: 'gpu' },
  { slot: 'storage', position: 0, isCustom: false },
  {
    slot: 'storage',
    position: 1,
    isCustom: true,
    ownedQuantity: 1,
    part: { name: '前の PC の HDD', specs: { kind: 'HDD' } },
  },
  { slot: 'psu' },
  { slot: 'case', priceOverrideJpy: 0 },
  { slot: 'cooler' },
];

test('opens a stored build of format version 1', async () => {
  const storage = createMemoryStorage({ [`builds/${storedBuild.id}`]: JSON.stringify(storedBuild) });

  const store = await launchTestStore({ storage });

  expect(store.select(selectSavedBuilds)).toMatchObject([{ name: 'ゲーミング PC', inCompare: true }]);
  expect(store.select(selectBuildItems, storedBuild.id)).toMatchObject(EXPECTED_ITEMS);
});

test('restores a backup file of format version 1', async () => {
  const store = await launchTestStore();

  await store.restoreBackupText(JSON.stringify(backup));

  expect(store.select(selectSavedBuilds)).toMatchObject([{ name: 'Office PC' }, { name: 'ゲーミング PC' }]);
  expect(store.select(selectBuildItems, storedBuild.id)).toMatchObject(EXPECTED_ITEMS);
});
