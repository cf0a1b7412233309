import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSuggestion } from './NoSuggestion';
import { SuggestedBuild } from './SuggestedBuild';
import { EmptyState } from '../../../../components/ui/EmptyState';

/** `result` is that of `useSuggestionResult`. */
export const SuggestionResult = memo(function SuggestionResult({
  result,
  keptItems,
  otherItems,
  footnote,
  onChooseBudget,
  onRemoveObstacle,
}) {
  const { t } = useTranslation();
  const { suggestion, workloadName, budgetJpy, reservedJpy } = result;

  if (!suggestion) {
    return <NoSuggestion {...result} hasKeptParts={keptItems.length > 0} onRemoveObstacle={onRemoveObstacle} />;
  }
  if (suggestion.newSlots.length === 0) {
    return (
      <EmptyState
        icon="check-all"
        title={t('suggestions.fill.nothingToAdd.title')}
        message={t('suggestions.fill.nothingToAdd.message')}
      />
    );
  }
  return (
    <SuggestedBuild
      result={result}
      workloadName={workloadName}
      partsBudgetJpy={budgetJpy - reservedJpy}
      keptItems={keptItems}
      otherItems={otherItems}
      footnote={footnote}
      onChoose={(neighbor) => onChooseBudget(neighbor.totalPriceJpy + reservedJpy)}
    />
  );
});
