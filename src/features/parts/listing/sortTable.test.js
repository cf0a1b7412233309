import { getPartsInNameOrder, getSortNames, sortParts } from './sortTable';
import { CATEGORIES } from '../../../../redux/catalog/categories';
import { createCpu, createGpu } from '../../../../test/partFactories';
import { scheduler } from '../../../infrastructure/services/scheduler';

const PARTS = [
  createGpu({ name: 'An unpriced card', priceJpy: null, perfScore: 100 }),
  createGpu({ name: 'Card 1000', priceJpy: 100_000, perfScore: 90 }),
  createGpu({ name: 'Unscored', priceJpy: 9000, perfScore: null }),
  createGpu({ name: 'card 750', priceJpy: 30_000, perfScore: 50 }),
];

async function getSortedNames(parts, sortName) {
  return sortParts(await getPartsInNameOrder(parts, scheduler), sortName).map((part) => part.name);
}

test.each([
  ['priceAscending', ['Unscored', 'card 750', 'Card 1000']],
  ['priceDescending', ['Card 1000', 'card 750', 'Unscored']],
  ['name', ['card 750', 'Card 1000', 'Unscored']],
  ['performance', ['Card 1000', 'card 750', 'Unscored']],
  ['performancePerYen', ['card 750', 'Card 1000', 'Unscored']],
])('sorts by %s, with an unpriced part last', async (sortName, expectedNames) => {
  expect(await getSortedNames(PARTS, sortName)).toEqual([...expectedNames, 'An unpriced card']);
});

test.each([
  ['gaming', '7800X3D'],
  ['multiCore', '245KF'],
])('puts the CPU with the best %s index first', async (sortName, expectedName) => {
  const cpus = [
    createCpu({ name: 'No index', perfScore: null, multiCoreScore: null }),
    createCpu({ name: '7800X3D', perfScore: 85, multiCoreScore: 40 }),
    createCpu({ name: '245KF', perfScore: 70, multiCoreScore: 60 }),
  ];

  expect((await getSortedNames(cpus, sortName))[0]).toBe(expectedName);
});

test.each(['priceAscending', 'priceDescending'])('%s keeps the order of equal prices', (sortName) => {
  const parts = [createGpu(), createGpu(), createGpu()];

  expect(sortParts(parts, sortName)).toEqual(parts);
});

test('offers performance per yen only for CPUs and GPUs', () => {
  const categories = [null, ...CATEGORIES].filter((category) => getSortNames(category).includes('performancePerYen'));

  expect(categories).toEqual(['cpu', 'gpu']);
});
