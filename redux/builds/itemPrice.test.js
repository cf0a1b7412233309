import {
  countUnpricedItems,
  getItemPriceJpy,
  getReplacementDifferenceJpy,
  getTotalPriceJpy,
  hasEnteredPrice,
  hasUserPrice,
  isOwned,
} from './itemPrice';

test.each([
  [undefined, 20000],
  [null, 20000],
  [7000, 14000],
  [0, 0],
])('getItemPriceJpy with priceOverrideJpy %p and quantity 2 returns %p', (priceOverrideJpy, expectedPriceJpy) => {
  expect(getItemPriceJpy({ part: { priceJpy: 10000 }, quantity: 2, priceOverrideJpy })).toBe(expectedPriceJpy);
});

test('isOwned is true only for a priceOverrideJpy of 0', () => {
  expect([null, 0, 1].filter((priceOverrideJpy) => isOwned({ part: { priceJpy: 1 }, priceOverrideJpy }))).toEqual([0]);
});

test('hasEnteredPrice is true only for a positive priceOverrideJpy', () => {
  expect([null, 0, 1].filter((priceOverrideJpy) => hasEnteredPrice({ priceOverrideJpy }))).toEqual([1]);
});

test.each([
  [{ priceOverrideJpy: null }, false],
  [{ priceOverrideJpy: 0 }, true],
  [{ priceOverrideJpy: 1 }, true],
  [{ isCustom: true }, true],
])('hasUserPrice of %j is %p', (item, expectedResult) => {
  expect(hasUserPrice({ part: { priceJpy: 1 }, ...item })).toBe(expectedResult);
});

const UNPRICED_ITEM = { part: { priceJpy: null }, quantity: 1 };

test('getTotalPriceJpy sums the known prices of items and other items', () => {
  const lines = [UNPRICED_ITEM, { part: { priceJpy: 1000 }, quantity: 1 }, { priceJpy: 200, quantity: 2 }];

  expect(getTotalPriceJpy(lines)).toBe(1400);
});

test('countUnpricedItems leaves out an item with an entered price', () => {
  expect(countUnpricedItems([UNPRICED_ITEM, { ...UNPRICED_ITEM, priceOverrideJpy: 0 }])).toBe(1);
});

test('getReplacementDifferenceJpy is null when the replaced item has no price', () => {
  expect(getReplacementDifferenceJpy(UNPRICED_ITEM, { priceJpy: 1000 })).toBeNull();
});
