import { useTranslation } from 'react-i18next';

import { SuggestedBuild } from './SuggestedBuild';
import { EmptyState } from '../../../components/ui/EmptyState';

export function SuggestionResult({ result: { budgetJpy, suggestion, nextSuggestion } }) {
  const { t } = useTranslation();

  if (suggestion) {
    return <SuggestedBuild budgetJpy={budgetJpy} suggestion={suggestion} nextSuggestion={nextSuggestion} />;
  }
  if (nextSuggestion) {
    const { minBudgetJpy } = nextSuggestion;
    return (
      <EmptyState
        icon="wallet-outline"
        title={t('suggestions.belowMinimum.title', { minimum: minBudgetJpy })}
        message={t('suggestions.belowMinimum.message', { shortfall: minBudgetJpy - budgetJpy })}
      />
    );
  }
  return (
    <EmptyState
      icon="package-variant"
      title={t('suggestions.unavailable.title')}
      message={t('suggestions.unavailable.message')}
    />
  );
}
