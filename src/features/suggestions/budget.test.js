import { getSliderBudgetJpy, getSliderPosition, parseBudget } from './budget';

test.each(['250000', '¥250,000', '２５００００円', '25万'])('parses %s as ¥250,000', (text) => {
  expect(parseBudget(text)).toEqual({ budgetJpy: 250000 });
});

test.each(['abc', '-1', '2500.5'])('rejects %s as invalid', (text) => {
  expect(parseBudget(text)).toEqual({ error: 'invalid' });
});

test.each([
  ['9999999', { budgetJpy: 9_999_999 }],
  ['10000000', { error: 'tooHigh' }],
])('applies the upper limit to %s', (text, expected) => {
  expect(parseBudget(text)).toEqual(expected);
});

test.each([
  [0, 50_000],
  [250_000, 250_000],
  [259_999, 250_000],
  [9_999_999, 2_000_000],
])('positions the slider for ¥%i at ¥%i', (budgetJpy, expectedJpy) => {
  expect(getSliderBudgetJpy(getSliderPosition(budgetJpy))).toBe(expectedJpy);
});
