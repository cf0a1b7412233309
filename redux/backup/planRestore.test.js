import { planRestore } from './planRestore';
import { launchTestStore } from '../../test/launchTestStore';
import { createCpu, createGpu } from '../../test/partFactories';
import {
  createBackupText,
  createPickedFile,
  createSavedBuild,
  createSavedBuilds,
  createStorageWithBuilds,
} from '../../test/storedDataFactories';
import { selectBuildCount } from '../builds/selectors';

const cpu = createCpu();
const gpu = createGpu();
const build = createSavedBuild({ name: 'Gaming', parts: [cpu, gpu] });
const backupText = createBackupText([build]);

async function planText(text, savedBuilds = []) {
  const store = await launchTestStore({ storage: createStorageWithBuilds(savedBuilds) });
  return store.dispatch(planRestore(createPickedFile(text)));
}

test('adds no build by itself', async () => {
  const store = await launchTestStore();

  await store.dispatch(planRestore(createPickedFile(backupText)));

  expect(store.select(selectBuildCount)).toBe(0);
});

test.each([
  ['a byte order mark', `\uFEFF${backupText}`],
  ['CRLF line endings', backupText.replaceAll('\n', '\r\n')],
  ['indentation', JSON.stringify(JSON.parse(backupText), null, '\t')],
  ['reordered keys', JSON.stringify({ builds: [build], formatVersion: 2, format: 'kumiki-backup' })],
])('reads a file with %s', async (_, text) => {
  expect(await planText(text)).toEqual({ newBuilds: [build], skippedCount: 0 });
});

describe('rejects', () => {
  test.each([
    ['an empty file', '\n', 'emptyFile'],
    ['a file that is not JSON', 'id,price\ncpu-1,39800', 'notBackup'],
    ['the JSON of another app', '{"formatVersion":1,"builds":[]}', 'notBackup'],
    ['a JSON null', 'null', 'notBackup'],
    ['a truncated file', backupText.slice(0, -20), 'damaged'],
    ['a file without builds', '{"format":"kumiki-backup","formatVersion":1}', 'damaged'],
    ['a newer formatVersion', '{"format":"kumiki-backup","formatVersion":3}', 'tooNew'],
    ['a file with 2,001 builds', createBackupText(createSavedBuilds(2001)), 'tooManyBuilds'],
  ])('%s', async (_, text, expectedKind) => {
    await expect(planText(text)).rejects.toMatchObject({ kind: expectedKind });
  });

  test('the whole file for one invalid build, with its number', async () => {
    const text = createBackupText([build, createSavedBuild({ name: '' })]);

    await expect(planText(text)).rejects.toMatchObject({ kind: 'invalidBuild', messageParams: { buildNumber: 2 } });
  });

  test('new builds that would exceed the limit, with the excess', async () => {
    const plan = planText(createBackupText(createSavedBuilds(3)), createSavedBuilds(1999));

    await expect(plan).rejects.toMatchObject({ kind: 'limitExceeded', messageParams: { excessCount: 2 } });
  });

  test('a file over 50 MB without reading it', async () => {
    const store = await launchTestStore();
    const file = { sizeBytes: 50_000_001, readText: jest.fn() };

    await expect(store.dispatch(planRestore(file))).rejects.toMatchObject({ kind: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file that cannot be read', async () => {
    const store = await launchTestStore();
    const file = { sizeBytes: 1, readText: jest.fn().mockRejectedValue(new Error('Permission denied')) };

    await expect(store.dispatch(planRestore(file))).rejects.toMatchObject({ kind: 'readFailed' });
  });
});

test('does not count skipped builds toward the limit', async () => {
  const builds = createSavedBuilds(2000);

  expect(await planText(createBackupText(builds), builds.slice(1))).toMatchObject({ skippedCount: 1999 });
});

describe('compared with a saved build', () => {
  test.each([
    ['id and dates', { updatedAt: '2026-01-01T00:00:00.000Z', parts: [cpu, gpu] }],
    ['item order', { parts: [gpu, cpu] }],
    ['reference prices', { parts: [{ ...cpu, priceJpy: 1 }, gpu] }],
  ])('skips a build that differs only in %s', async (_, overrides) => {
    const savedBuild = createSavedBuild({ name: build.name, ...overrides });

    expect(await planText(backupText, [savedBuild])).toEqual({ newBuilds: [], skippedCount: 1 });
  });

  test.each([
    ['name', { name: 'Other' }],
    ['parts', { items: build.items.slice(1) }],
    ['entered prices', { items: build.items.map((item) => ({ ...item, enteredPriceJpy: 1 })) }],
    ['bought marks', { items: build.items.map((item) => ({ ...item, purchases: [{ quantity: 1, priceJpy: 1 }] })) }],
    ['shop notes', { items: build.items.map((item) => ({ ...item, shopNote: 'Shop A' })) }],
    ['other items', { otherItems: createSavedBuild({ otherItems: [{ name: 'Windows' }] }).otherItems }],
  ])('adds a build that differs in its %s', async (_, overrides) => {
    expect(await planText(backupText, [{ ...build, ...overrides }])).toEqual({ newBuilds: [build], skippedCount: 0 });
  });
});
