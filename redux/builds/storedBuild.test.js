import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { FORMAT_VERSION, parseBuild } from './storedBuild';
import { createCpu, createGpu, createMemory, createStorage } from '../../test/partFactories';
import { createSavedBuild } from '../../test/storedDataFactories';

const validBuild = createSavedBuild({
  parts: [createCpu(), createMemory(), createStorage(), createStorage()],
  otherItems: [{ name: 'Windows' }],
});

function parseWithValue(path, value) {
  return parseBuild(set(cloneDeep(validBuild), path, value), FORMAT_VERSION, new Map());
}

test('returns a valid build unchanged', () => {
  expect(parseBuild(validBuild, FORMAT_VERSION, new Map())).toStrictEqual(validBuild);
});

test.each([
  ['an id with a key separator', 'id', '../settings'],
  ['an empty name', 'name', ' '],
  ['a name over the length limit', 'name', 'a'.repeat(41)],
  ['an invalid timestamp', 'updatedAt', 'yesterday'],
  ['items that are not a list', 'items', {}],
  ['an item that is null', 'items[0]', null],
  ['a quantity that is text', 'otherItems[0].quantity', '1'],
  ['purchases that are not a list', 'otherItems[0].purchases', null],
  ['an unknown slot', 'items[0].slot', 'monitor'],
  ['a part in the slot of another category', 'items[0].slot', 'gpu'],
  ['two items at one address', 'items[1]', validBuild.items[0]],
  ['a position outside the storage slot', 'items[0].position', 1],
  ['a gap between drives', 'items[3].position', 2],
  ['two CPUs', 'items[0].quantity', 2],
  ['a memory quantity of 0', 'items[1].quantity', 0],
  ['a memory quantity of 9', 'items[1].quantity', 9],
  ['a negative enteredPriceJpy', 'items[0].enteredPriceJpy', -1],
  ['more owned units than units', 'items[0].ownedQuantity', 2],
  ['more bought units than units', 'otherItems[0].purchases', [{ quantity: 2, priceJpy: 100 }]],
  ['a purchase without a price field', 'items[0].purchases', [{ quantity: 1 }]],
  ['a shop note over the length limit', 'items[0].shopNote', 'a'.repeat(41)],
  ['an other item without a name', 'otherItems[0].name', ''],
  ['two other items with one id', 'otherItems[1]', validBuild.otherItems[0]],
  ['a partId that differs from the cached part', 'items[0].partId', 'other'],
  ['an item without a part', 'items[0].cachedPart', undefined],
  ['an item with a cached and a custom part', 'items[0].customPart', createGpu()],
  ['a part without a spec that the checks read', 'items[0].cachedPart.specs.socket', undefined],
])('rejects %s', (_, path, value) => {
  expect(parseWithValue(path, value)).toBeNull();
});

test('converts a timestamp with an offset to UTC', () => {
  expect(parseWithValue('updatedAt', '2027-01-03T09:00:00+09:00').updatedAt).toBe('2027-01-03T00:00:00.000Z');
});

test('reads a spec that an older build lacks as null', () => {
  const build = parseWithValue('items[0].cachedPart.specs.generation', undefined);

  expect(build.items[0].cachedPart.specs.generation).toBeNull();
});

test('accepts a part field that the API no longer has', () => {
  expect(parseWithValue('items[0].cachedPart.removedField', 1)).toEqual(validBuild);
});
