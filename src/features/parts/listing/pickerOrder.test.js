import { orderByFit } from './pickerOrder';
import { createCase } from '../../../../test/partFactories';

const PARTS = [
  createCase({ id: 'problem-priced' }),
  createCase({ id: 'unconfirmed-priced' }),
  createCase({ id: 'fits-priced' }),
  createCase({ id: 'problem-unpriced', priceJpy: null }),
  createCase({ id: 'unconfirmed-unpriced', priceJpy: null }),
  createCase({ id: 'fits-unpriced', priceJpy: null }),
];

function getOrderedIds(options) {
  const getFit = (part) => part.id.split('-')[0];
  return orderByFit(PARTS, { getFit, isBrowsing: true, ...options }).map((part) => part.id);
}

test('lists what fits first, and priced parts first among those', () => {
  expect(getOrderedIds()).toEqual([
    'fits-priced',
    'unconfirmed-priced',
    'fits-unpriced',
    'unconfirmed-unpriced',
    'problem-priced',
    'problem-unpriced',
  ]);
});

test('leads with the part in the slot, even if it causes a problem', () => {
  expect(getOrderedIds({ currentPartId: 'problem-unpriced' })[0]).toBe('problem-unpriced');
});

test('keeps the order of a query or sort, apart from the problems', () => {
  expect(getOrderedIds({ isBrowsing: false, currentPartId: 'fits-unpriced' })).toEqual([
    'unconfirmed-priced',
    'fits-priced',
    'unconfirmed-unpriced',
    'fits-unpriced',
    'problem-priced',
    'problem-unpriced',
  ]);
});
