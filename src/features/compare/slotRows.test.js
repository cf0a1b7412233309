import { createSlotRows } from './slotRows';
import { createEvaluatedBuild } from '../../../test/createEvaluatedBuild';
import { createMemory, createStorage } from '../../../test/partFactories';

const memory = createMemory({ modules: 2 });

function getDifferingSlots(...builds) {
  return createSlotRows(builds)
    .filter((row) => row.hasDifference)
    .map((row) => row.titleKey.split('.').pop());
}

test.each([
  ['another part', [createMemory()], {}],
  ['no part', [], {}],
  ['another quantity', [memory], { quantity: 2 }],
  ['another price', [memory], { priceOverrideJpy: 0 }],
])('finds a difference in a slot with %s', (description, parts, memoryFields) => {
  const otherBuild = createEvaluatedBuild(parts, { itemFields: { memory: memoryFields } });

  expect(getDifferingSlots(createEvaluatedBuild([memory]), otherBuild)).toEqual(['memory']);
});

test('ignores the order of the drives', () => {
  const [ssd, hardDisk] = [createStorage(), createStorage({ kind: 'HDD' })];

  expect(getDifferingSlots(createEvaluatedBuild([ssd, hardDisk]), createEvaluatedBuild([hardDisk, ssd]))).toEqual([]);
});

test('finds a difference between custom parts with the same id and different specs', () => {
  const editedMemory = { ...memory, specs: { ...memory.specs, modules: 4 } };
  const builds = [memory, editedMemory].map((part) =>
    createEvaluatedBuild([part], { itemFields: { memory: { isCustom: true } } }),
  );

  expect(getDifferingSlots(...builds)).toEqual(['memory']);
});

test('has no row for other items when no build has any', () => {
  expect(createSlotRows([createEvaluatedBuild([memory])])).toHaveLength(8);
});

test('finds a difference in the other items', () => {
  const otherItems = [{ name: 'Windows', priceJpy: 18000, quantity: 1 }];

  expect(getDifferingSlots(createEvaluatedBuild([]), createEvaluatedBuild([], { otherItems }))).toEqual(['otherItems']);
});
