import range from 'lodash/range';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { MAX_PRICE_JPY } from '../../../redux/builds/limits';
import { parseYen } from '../../infrastructure/parseNumber';

export const DEFAULT_BUDGET_JPY = 250_000;

/** The slider's budgets. The steps are finest where most builds are. */
export const SLIDER_BUDGETS_JPY = [
  ...range(50_000, 200_000, 5_000),
  ...range(200_000, 600_000, 10_000),
  ...range(600_000, 2_000_000, 50_000),
  2_000_000,
];

// Slider positions start at 1, because the slider treats a value of 0 as unset.

export function getSliderBudgetJpy(position) {
  return SLIDER_BUDGETS_JPY[position - 1];
}

export function getSliderPosition(budgetJpy) {
  return Math.max(1, sortedLastIndex(SLIDER_BUDGETS_JPY, budgetJpy));
}

/** Returns `{ budgetJpy }`, or `{ error: 'invalid' | 'tooHigh' }`. */
export function parseBudget(text) {
  const budgetJpy = parseYen(text);
  if (budgetJpy === null) {
    return { error: 'invalid' };
  }
  return budgetJpy > MAX_PRICE_JPY ? { error: 'tooHigh' } : { budgetJpy };
}
