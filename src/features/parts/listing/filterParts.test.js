import { EMPTY_CRITERIA, filterParts, getCrossCategoryCriteria } from './filterParts';
import { getFilters } from './filterTable';
import { createCase, createGpu, createMotherboard } from '../../../../test/partFactories';

function applyCriteria(parts, criteria) {
  return filterParts(parts, getFilters(parts[0].category), { ...EMPTY_CRITERIA, ...criteria });
}

const am5Board = createMotherboard({ socket: 'AM5', hasWifi: true, priceJpy: 30_000 });
const am4Board = createMotherboard({ socket: 'AM4', hasWifi: false, priceJpy: 10_000 });
const intelBoard = createMotherboard({ socket: 'LGA1851', hasWifi: null, priceJpy: 20_000 });
const BOARDS = [am5Board, am4Board, intelBoard];

describe('filterParts', () => {
  test('accepts any selected value of one filter', () => {
    expect(applyCriteria(BOARDS, { selectedValues: { socket: ['AM4', 'AM5'] } })).toEqual([am5Board, am4Board]);
  });

  test('requires every filter that has a selection', () => {
    expect(applyCriteria(BOARDS, { selectedValues: { socket: ['AM4', 'AM5'], hasWifi: [true] } })).toEqual([am5Board]);
  });

  test('does not take an unknown value for false', () => {
    expect(applyCriteria(BOARDS, { selectedValues: { hasWifi: [false] } })).toEqual([am4Board]);
  });

  test('includes both ends of the price range', () => {
    expect(applyCriteria(BOARDS, { minPriceJpy: 10_000, maxPriceJpy: 20_000 })).toEqual([am4Board, intelBoard]);
  });

  test('leaves a null end of the price range open', () => {
    expect(applyCriteria(BOARDS, { minPriceJpy: 20_001 })).toEqual([am5Board]);
  });

  test.each([{ maxPriceJpy: 50_000 }, { minPriceJpy: 0 }])('leaves an unpriced part out of the range %j', (range) => {
    expect(applyCriteria([am5Board, createMotherboard({ priceJpy: null })], range)).toEqual([am5Board]);
  });

  test('matches any element of a list spec', () => {
    const cases = [[240, 360], [240], null].map((radiatorSizesMm) => createCase({ radiatorSizesMm }));

    expect(applyCriteria(cases, { selectedValues: { radiatorSizesMm: [360] } })).toEqual([cases[0]]);
  });

  test('treats a GPU length as an inclusive limit', () => {
    const gpus = [170, 300, 301].map((lengthMm) => createGpu({ lengthMm }));

    expect(applyCriteria(gpus, { selectedValues: { lengthMm: [300] } })).toEqual([gpus[0], gpus[1]]);
  });
});

test('getCrossCategoryCriteria keeps only price and color', () => {
  const criteria = { minPriceJpy: 1000, maxPriceJpy: null, selectedValues: { color: ['white'], maker: ['MSI'] } };

  expect(getCrossCategoryCriteria(criteria)).toEqual({ ...criteria, selectedValues: { color: ['white'] } });
});
