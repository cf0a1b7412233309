// Every release must open these fixtures. Never regenerate them: add new ones for a new format version.
import { createMemoryStorage } from './createMemoryStorage';
import backup from './fixtures/backupV2.json';
import storedBuild from './fixtures/storedBuildV2.json';
import { launchTestStore } from './launchTestStore';
import { selectBuildLines, selectSavedBuilds } from '../redux/builds/selectors';

const EXPECTED_LINES = [
  {
    slot: 'cpu',
    isBought: true,
    purchases: [{ priceJpy: 47800 }],
    shopNote: '駅前の店',
    part: { name: 'Ryzen 7 9700X' },
  },
  { slot: 'motherboard', addedPriceJpy: null, part: { priceJpy: null } },
  { slot: 'memory', quantity: 2, ownedQuantity: 1 },
  { slot: 'gpu', quantity: 2, priceOverrideJpy: 99800 },
  { slot: 'storage', isCustom: true, part: { name: '前の PC の HDD', priceJpy: 3000 } },
  { name: 'Windows 11 Home', priceJpy: 18000, isBought: true },
  { name: 'ケースファン', priceJpy: null, quantity: 3 },
  { name: '電源 750W', priceJpy: 0, uncheckedCategory: 'psu' },
];

test('opens a stored build of format version 2', async () => {
  const storage = createMemoryStorage({ [`builds/${storedBuild.id}`]: JSON.stringify(storedBuild) });

  const store = await launchTestStore({ storage });

  expect(store.select(selectSavedBuilds)).toMatchObject([{ name: 'ゲーミング PC', inCompare: true }]);
  expect(store.select(selectBuildLines, storedBuild.id)).toMatchObject(EXPECTED_LINES);
});

test('restores a backup file of format version 2', async () => {
  const store = await launchTestStore();

  await store.restoreBackupText(JSON.stringify(backup));

  expect(store.select(selectSavedBuilds)).toMatchObject([{ name: 'Office PC' }, { name: 'ゲーミング PC' }]);
  expect(store.select(selectBuildLines, storedBuild.id)).toMatchObject(EXPECTED_LINES);
});
