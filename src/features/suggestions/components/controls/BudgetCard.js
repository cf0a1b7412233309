import { StyleSheet } from 'react-native';

import { BudgetButton } from './BudgetButton';
import { BudgetInput } from './BudgetInput';
import { BudgetSlider } from './BudgetSlider';
import { WorkloadControl } from './WorkloadControl';
import { Card } from '../../../../components/ui/Card';
import { spacing } from '../../../../infrastructure/theme';

/** `budget` is the result of `useBudget`. */
export function BudgetCard({ label, budget, sliderBudgetsJpy, workloadName, onChangeWorkload }) {
  const { budgetJpy, isTyping, chooseBudget, setTypedText } = budget;

  return (
    <Card style={styles.card}>
      {isTyping ? (
        <BudgetInput label={label} budget={budget} />
      ) : (
        <BudgetButton label={label} budgetJpy={budgetJpy} onPress={() => setTypedText(String(budgetJpy))} />
      )}
      <BudgetSlider sliderBudgetsJpy={sliderBudgetsJpy} budgetJpy={budgetJpy} onChange={chooseBudget} />
      <WorkloadControl workloadName={workloadName} onChange={onChangeWorkload} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
