import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/ui/Button';

/** The screen's main button: accepts the suggestion, or offers the minimum budget when there is none. */
export function SuggestionAction({ title, result, budget, onAccept }) {
  const { t } = useTranslation();

  if (budget.isValid && result && !result.suggestion && result.minBudgetJpy !== null) {
    return (
      <Button
        title={t('suggestions.belowMinimum.action', { minimum: result.minBudgetJpy })}
        onPress={() => budget.chooseBudget(result.minBudgetJpy)}
        style={styles.button}
      />
    );
  }
  const canAccept = budget.isValid && result?.suggestion?.newSlots.length > 0;
  return <Button title={title} disabled={!canAccept} onPress={onAccept} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
