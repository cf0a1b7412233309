import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PRICE_JPY } from '../../../../redux/builds/limits';
import { TextField } from '../../../components/ui/TextField';
import { parseBudget } from '../budget';

/** Reports the typed budget on every change, and the initial budget while the text is empty or invalid. */
export function BudgetInput({ budgetJpy, onChange, onClose }) {
  const { t } = useTranslation();
  const [initialBudgetJpy] = useState(budgetJpy);
  const [error, setError] = useState();

  function applyText(text) {
    const result = text.trim() === '' ? {} : parseBudget(text);
    setError(result.error);
    onChange(result.budgetJpy ?? initialBudgetJpy);
  }

  return (
    <TextField
      autoFocus
      selectTextOnFocus
      label={t('suggestions.budget.label')}
      prefix="¥"
      inputMode="numeric"
      defaultValue={String(initialBudgetJpy)}
      error={error && t(`suggestions.budget.errors.${error}`, { limit: MAX_PRICE_JPY })}
      onChangeText={applyText}
      onBlur={error ? undefined : onClose}
    />
  );
}
