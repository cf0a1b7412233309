import { getSortNames, sortParts } from './sortTable';
import { CATEGORIES } from '../../../../redux/catalog/categories';
import { createGpu } from '../../../../test/partFactories';

const PARTS = [
  createGpu({ name: 'Card 1000', priceJpy: 100_000, perfScore: 90 }),
  createGpu({ name: 'Unscored', priceJpy: 9000, perfScore: null }),
  createGpu({ name: 'card 750', priceJpy: 30_000, perfScore: 50 }),
];

test.each([
  ['bestMatch', ['Card 1000', 'Unscored', 'card 750']],
  ['priceAscending', ['Unscored', 'card 750', 'Card 1000']],
  ['priceDescending', ['Card 1000', 'card 750', 'Unscored']],
  ['name', ['card 750', 'Card 1000', 'Unscored']],
  ['performance', ['Card 1000', 'card 750', 'Unscored']],
  ['performancePerYen', ['card 750', 'Card 1000', 'Unscored']],
])('sorts by %s', (sortName, expectedNames) => {
  expect(sortParts(PARTS, sortName).map((part) => part.name)).toEqual(expectedNames);
});

test.each(['priceAscending', 'priceDescending'])('%s keeps the order of equal prices', (sortName) => {
  const parts = [createGpu(), createGpu(), createGpu()];

  expect(sortParts(parts, sortName)).toEqual(parts);
});

test('keeps both of two parts with the same name', () => {
  const parts = [createGpu({ name: 'Twin' }), createGpu({ name: 'Twin' })];

  expect(new Set(sortParts(parts, 'name'))).toEqual(new Set(parts));
});

test('offers the performance order only for CPUs and GPUs', () => {
  const categories = [null, ...CATEGORIES].filter((category) => getSortNames(category).includes('performance'));

  expect(categories).toEqual(['cpu', 'gpu']);
});
