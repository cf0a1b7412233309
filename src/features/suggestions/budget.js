import range from 'lodash/range';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { sumReferencePrices } from './search/draft';
import { keepsUpWithGpu } from './search/processors';
import { MAX_ENTERED_AMOUNT_JPY } from '../../../redux/builds/limits';
import { parseYen } from '../../infrastructure/parseNumber';

export const DEFAULT_BUDGET_JPY = 250_000;
export const DEFAULT_UPGRADE_BUDGET_JPY = 80_000;

/** The slider's budgets for a whole PC. The steps are finest where most builds are. */
export const BUILD_BUDGETS_JPY = [
  ...range(50_000, 200_000, 5_000),
  ...range(200_000, 600_000, 10_000),
  ...range(600_000, 2_000_000, 50_000),
  2_000_000,
];

/** The slider's budgets for some parts of a PC. */
export const PART_BUDGETS_JPY = [...range(5_000, 50_000, 5_000), ...BUILD_BUDGETS_JPY];

// Slider positions start at 1, because the slider treats a value of 0 as unset.

export function getSliderBudgetJpy(sliderBudgetsJpy, position) {
  return sliderBudgetsJpy[position - 1];
}

export function getSliderPosition(sliderBudgetsJpy, budgetJpy) {
  return Math.max(1, sortedLastIndex(sliderBudgetsJpy, budgetJpy));
}

/**
 * Returns the slider budget that brings `keptParts` to `DEFAULT_BUDGET_JPY`, or a higher one if the first of
 * `suggestions` whose CPU keeps up with the card needs it.
 */
export function getDefaultFillBudgetJpy(keptParts, suggestions, workload) {
  const suggestion = suggestions.find(({ partsBySlot }) => keepsUpWithGpu(partsBySlot, workload)) ?? suggestions[0];
  const budgetJpy = Math.max(DEFAULT_BUDGET_JPY - sumReferencePrices(keptParts), suggestion?.totalPriceJpy ?? 0);
  return PART_BUDGETS_JPY.find((sliderBudgetJpy) => sliderBudgetJpy >= budgetJpy) ?? budgetJpy;
}

/** Returns `{ amountJpy }`, or `{ error: 'invalid' | 'tooHigh' }`. */
export function parseAmount(text) {
  const amountJpy = parseYen(text);
  if (amountJpy === null) {
    return { error: 'invalid' };
  }
  return amountJpy > MAX_ENTERED_AMOUNT_JPY ? { error: 'tooHigh' } : { amountJpy };
}

export function getAmountErrorText(t, error) {
  return error ? t(`suggestions.budget.errors.${error}`, { limit: MAX_ENTERED_AMOUNT_JPY }) : null;
}
