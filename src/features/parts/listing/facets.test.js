import times from 'lodash/times';

import { getFacets } from './facets';
import { EMPTY_CRITERIA } from './filterParts';
import { getFilters } from './filterTable';
import { createCpu, createGpu, createMotherboard, createPsu } from '../../../../test/partFactories';

const BOARDS = [
  createMotherboard({ socket: 'AM5', hasWifi: true }),
  createMotherboard({ socket: 'AM4', hasWifi: false }),
  createMotherboard({ socket: 'LGA1851', hasWifi: null }),
];

function getFacet(parts, filterName, criteria) {
  const facets = getFacets(parts, getFilters(parts[0].category), { ...EMPTY_CRITERIA, ...criteria });
  return facets.find(({ filter }) => filter.name === filterName);
}

function getCounts(parts, filterName, criteria) {
  return getFacet(parts, filterName, criteria)?.commonOptions.map(({ value, count }) => [value, count]);
}

test('counts an option under the other filters', () => {
  expect(getCounts(BOARDS, 'hasWifi', { selectedValues: { socket: ['AM5'] } })).toEqual([
    [true, 1],
    [false, 0],
  ]);
});

test('counts an option regardless of its own filter', () => {
  expect(getCounts(BOARDS, 'socket', { selectedValues: { socket: ['AM5'] } })).toContainEqual(['AM4', 1]);
});

test('lists a selected value that no part has', () => {
  expect(getCounts(BOARDS, 'socket', { selectedValues: { socket: ['LGA1700'] } })).toContainEqual(['LGA1700', 0]);
});

test('omits a filter whose value is unknown for every part', () => {
  expect(getCounts(BOARDS, 'color')).toBeUndefined();
});

test('groups PSU ratings by tier, lowest first', () => {
  const psus = ['80 PLUS Gold', 'Cybenetics Gold', '80 PLUS Silver'].map((rating) => createPsu({ rating }));

  expect(getCounts(psus, 'rating')).toEqual([
    ['Silver', 1],
    ['Gold', 2],
  ]);
});

test('orders the numbers in a value numerically', () => {
  const cpus = ['Core 10th Gen', 'Core 9th Gen'].map((generation) => createCpu({ generation }));

  expect(getCounts(cpus, 'generation')[0]).toEqual(['Core 9th Gen', 1]);
});

describe('a filter with many options', () => {
  const oldGpus = times(40, (index) => createGpu({ chipset: `Old ${index % 20}`, priceJpy: null }));
  const gpus = [...oldGpus, createGpu({ chipset: 'Sold today' })];

  test('has ten common options and keeps the rest', () => {
    const { commonOptions, otherOptions } = getFacet(gpus, 'chipset');

    expect([commonOptions.length, otherOptions.length]).toEqual([10, 11]);
  });

  test('prefers a value of priced parts to a more frequent one', () => {
    expect(getCounts(gpus, 'chipset')).toContainEqual(['Sold today', 1]);
  });
});
