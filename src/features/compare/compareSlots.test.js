import { compareSlots } from './compareSlots';
import { createEvaluatedBuild } from '../../../test/createEvaluatedBuild';
import { createMemory, createStorage } from '../../../test/partFactories';

const memory = createMemory({ modules: 2 });

function getDifferingSlots(...builds) {
  return compareSlots(builds)
    .filter((row) => row.hasDifference)
    .map((row) => row.slot);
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
