import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/ui/TextField';
import { getAmountErrorText } from '../../budget';

/** `budget` is the result of `useBudget`. The field stays open while it has an error. */
export function BudgetInput({ label, budget }) {
  const { t } = useTranslation();
  const [initialText] = useState(String(budget.budgetJpy));

  return (
    <TextField
      autoFocus
      selectTextOnFocus
      label={label}
      prefix="¥"
      inputMode="numeric"
      defaultValue={initialText}
      error={getAmountErrorText(t, budget.error)}
      onChangeText={budget.setTypedText}
      onBlur={budget.error ? undefined : () => budget.chooseBudget(budget.budgetJpy)}
    />
  );
}
