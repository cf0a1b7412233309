import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCreateBuild } from '../../../components/builds/useCreateBuild';
import { Button } from '../../../components/ui/Button';
import { ROUTES } from '../../../infrastructure/routes';

/** The screen's main button: saves the suggestion, or offers the minimum budget when there is none. */
export function SuggestionAction({ result, onChooseBudget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveNewBuild } = useCreateBuild();
  const { workloadName, budgetJpy, suggestion, nextSuggestion } = result ?? {};

  function saveSuggestion() {
    const name = t(`suggestions.workloads.${workloadName}.buildName`, { budget: budgetJpy });
    const buildId = saveNewBuild({ name, parts: suggestion.parts });
    if (buildId !== null) {
      navigation.replace(ROUTES.editor, { buildId });
    }
  }

  if (!suggestion && nextSuggestion) {
    return (
      <Button
        title={t('suggestions.belowMinimum.action', { minimum: nextSuggestion.minBudgetJpy })}
        onPress={() => onChooseBudget(nextSuggestion.minBudgetJpy)}
        style={styles.button}
      />
    );
  }
  return <Button title={t('suggestions.save')} disabled={!suggestion} onPress={saveSuggestion} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
