import {
  BUILD_BUDGETS_JPY,
  getDefaultFillBudgetJpy,
  getSliderBudgetJpy,
  getSliderPosition,
  parseAmount,
} from './budget';
import { WORKLOADS } from './search/suggestionRules';
import { createCpu, createGpu } from '../../../test/partFactories';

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

describe('the default budget for the rest of a build', () => {
  function getBudgetJpy(gpu) {
    const suggestions = [
      { totalPriceJpy: 61_000, partsBySlot: { gpu, cpu: createCpu({ perfScore: 50 }) } },
      { totalPriceJpy: 81_000, partsBySlot: { gpu, cpu: createCpu({ perfScore: 70 }) } },
    ];
    return getDefaultFillBudgetJpy([gpu], suggestions, WORKLOADS.gaming);
  }

  test('brings the build to ¥250,000', () => {
    expect(getBudgetJpy(createGpu({ priceJpy: 100_000 }))).toBe(150_000);
  });

  test('buys at least a CPU that keeps up with the kept card', () => {
    expect(getBudgetJpy(createGpu({ priceJpy: 300_000, perfScore: 65 }))).toBe(85_000);
  });
});
