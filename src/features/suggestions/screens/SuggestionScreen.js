import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { spacing } from '../../../infrastructure/theme';
import { DEFAULT_BUDGET_JPY } from '../budget';
import { BudgetButton } from '../components/BudgetButton';
import { BudgetInput } from '../components/BudgetInput';
import { BudgetSlider } from '../components/BudgetSlider';
import { SuggestionAction } from '../components/SuggestionAction';
import { SuggestionResult } from '../components/SuggestionResult';
import { WorkloadControl } from '../components/WorkloadControl';
import { useSuggestion } from '../useSuggestion';

export function SuggestionScreen() {
  const { t } = useTranslation();
  const [workloadName, setWorkloadName] = useState('gaming');
  const [budgetJpy, setBudgetJpy] = useState(DEFAULT_BUDGET_JPY);
  const [isTyping, setIsTyping] = useState(false);
  const result = useSuggestion(workloadName, budgetJpy);

  function chooseBudget(chosenBudgetJpy) {
    setIsTyping(false);
    setBudgetJpy(chosenBudgetJpy);
  }

  return (
    <Screen
      header={<StackHeader hasCloseIcon title={t('suggestions.title')} />}
      footer={<SuggestionAction result={result} onChooseBudget={chooseBudget} />}
    >
      <ScreenScrollView>
        <Card style={styles.controls}>
          {isTyping ? (
            <BudgetInput budgetJpy={budgetJpy} onChange={setBudgetJpy} onClose={() => setIsTyping(false)} />
          ) : (
            <BudgetButton budgetJpy={budgetJpy} onPress={() => setIsTyping(true)} />
          )}
          <BudgetSlider budgetJpy={budgetJpy} onChange={chooseBudget} />
          <WorkloadControl workloadName={workloadName} onChange={setWorkloadName} />
        </Card>
        {result && <SuggestionResult result={result} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
