import times from 'lodash/times';

import { planBuild } from './planBuild';
import { MAX_OTHER_ITEM_COUNT } from '../../../redux/builds/limits';
import { createCpu, createGpu, createMemory, createStorage } from '../../../test/partFactories';

function createLine(fields) {
  return { name: 'Line', category: null, part: null, candidates: [], quantity: 1, priceJpy: null, ...fields };
}

const extraLines = times(MAX_OTHER_ITEM_COUNT, () => createLine({ category: 'extra' }));

test('makes the price of a line the entered price of its item', () => {
  const { items } = planBuild([createLine({ part: createCpu(), priceJpy: 47800 })]);

  expect(items).toMatchObject([{ slot: 'cpu', priceOverrideJpy: 47800 }]);
});

test('gives each unit of a drive its own position', () => {
  const { items } = planBuild([createLine({ part: createStorage(), quantity: 2 })]);

  expect(items).toMatchObject([
    { position: 0, quantity: 1 },
    { position: 1, quantity: 1 },
  ]);
});

test('gives the owned units of a line to its slot first', () => {
  const plan = planBuild([createLine({ part: createGpu(), quantity: 4, ownedQuantity: 3 })]);

  expect(plan).toMatchObject({ items: [{ ownedQuantity: 2 }], otherItems: [{ quantity: 2, ownedQuantity: 1 }] });
});

test('merges two lines of one memory kit', () => {
  const line = createLine({ part: createMemory() });

  expect(planBuild([line, line]).items).toMatchObject([{ quantity: 2 }]);
});

test.each([
  ['a second CPU', [createLine({ part: createCpu() }), createLine({ part: createCpu(), priceJpy: 500 })], 'cpu'],
  ['a fifth drive', [createLine({ part: createStorage(), quantity: 5, priceJpy: 500 })], 'storage'],
  ['a third card', [createLine({ part: createGpu(), quantity: 3, priceJpy: 500 })], 'gpu'],
  ['an open line of a part', [createLine({ category: 'psu', priceJpy: 500 })], 'psu'],
  ['an unlabeled line with a candidate', [createLine({ candidates: [createGpu()], priceJpy: 500 })], 'gpu'],
])('keeps %s as an unchecked other item with its price', (description, lines, uncheckedCategory) => {
  expect(planBuild(lines).otherItems).toMatchObject([{ uncheckedCategory, quantity: 1, priceJpy: 500 }]);
});

test('does not mark an extra as unchecked', () => {
  expect(planBuild([createLine({ category: 'extra' })]).otherItems).toMatchObject([{ uncheckedCategory: null }]);
});

test('gives the slot of a line that is left out to the next one', () => {
  const secondCpu = createCpu();

  const plan = planBuild([createLine({ part: createCpu(), isLeftOut: true }), createLine({ part: secondCpu })]);

  expect(plan).toMatchObject({ items: [{ part: secondCpu }], otherItems: [] });
});

test('marks the line past the limit of other items', () => {
  const { lines } = planBuild([...extraLines, createLine({ category: 'extra', name: 'Last' })]);

  expect(lines.filter((line) => line.isOverLimit)).toMatchObject([{ name: 'Last' }]);
});

test('keeps an unchecked part before an extra at the limit', () => {
  const { otherItems } = planBuild([...extraLines, createLine({ category: 'gpu' })]);

  expect(otherItems.at(-1).uncheckedCategory).toBe('gpu');
});

test('gives a second CPU without a pasted price the reference price that its line shows', () => {
  const lines = [createLine({ part: createCpu() }), createLine({ part: createCpu({ priceJpy: 30000 }) })];

  expect(planBuild(lines).otherItems).toMatchObject([{ priceJpy: 30000 }]);
});
