import { getItemPriceJpy, hasEnteredPrice, hasUserPrice, isOwned } from './itemPrice';

test.each([
  [undefined, 20000],
  [null, 20000],
  [7000, 14000],
  [0, 0],
])('getItemPriceJpy with priceOverrideJpy %p and quantity 2 returns %p', (priceOverrideJpy, expectedPriceJpy) => {
  expect(getItemPriceJpy({ part: { priceJpy: 10000 }, quantity: 2, priceOverrideJpy })).toBe(expectedPriceJpy);
});

test('isOwned is true only for a priceOverrideJpy of 0', () => {
  expect([null, 0, 1].filter((priceOverrideJpy) => isOwned({ priceOverrideJpy }))).toEqual([0]);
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
  expect(hasUserPrice(item)).toBe(expectedResult);
});
