import {
  BUILD_BUDGETS_JPY,
  getDefaultFillBudgetJpy,
  getSliderBudgetJpy,
  getSliderPosition,
  parseAmount,
} from './budget';

test.each(['250000', '¥250,000', '２５００００円', '25万'])('parses %s as ¥250,000', (text) => {
  expect(parseAmount(text)).toEqual({ amountJpy: 250000 });
});

test.each(['abc', '-1', '2500.5'])('rejects %s as invalid', (text) => {
  expect(parseAmount(text)).toEqual({ error: 'invalid' });
});

test.each([
  ['9999999', { amountJpy: 9_999_999 }],
  ['10000000', { error: 'tooHigh' }],
])('applies the upper limit to %s', (text, expected) => {
  expect(parseAmount(text)).toEqual(expected);
});

test.each([
  [0, 50_000],
  [250_000, 250_000],
  [259_999, 250_000],
  [9_999_999, 2_000_000],
])('positions the slider for ¥%i at ¥%i', (budgetJpy, expectedJpy) => {
  expect(getSliderBudgetJpy(BUILD_BUDGETS_JPY, getSliderPosition(BUILD_BUDGETS_JPY, budgetJpy))).toBe(expectedJpy);
});

test.each([
  [100_000, 60_000, 150_000],
  [400_000, 61_000, 65_000],
])('fills a build of ¥%i whose rest starts at ¥%i for ¥%i', (keptPriceJpy, minTotalJpy, expectedJpy) => {
  expect(getDefaultFillBudgetJpy(keptPriceJpy, minTotalJpy)).toBe(expectedJpy);
});
