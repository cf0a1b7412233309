import { useCallback, useState } from 'react';

import { parseAmount } from '../budget';

/**
 * Holds a budget that the user slides or types. While the typed text is empty or no amount, `isValid` is false and
 * `budgetJpy` is the budget from before the typing.
 */
export function useBudget(defaultBudgetJpy) {
  const [chosenBudgetJpy, setChosenBudgetJpy] = useState(null);
  const [typedText, setTypedText] = useState(null);
  const isTyping = typedText !== null;
  const { amountJpy, error } = isTyping ? parseAmount(typedText) : {};
  const budgetJpy = amountJpy ?? chosenBudgetJpy ?? defaultBudgetJpy;

  const chooseBudget = useCallback((nextBudgetJpy) => {
    setChosenBudgetJpy(nextBudgetJpy);
    setTypedText(null);
  }, []);

  return {
    budgetJpy,
    isTyping,
    isValid: !error,
    error: typedText?.trim() ? error : undefined,
    chooseBudget,
    setTypedText,
  };
}
