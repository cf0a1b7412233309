import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { DEFAULT_UPGRADE_BUDGET_JPY, PART_BUDGETS_JPY } from '../budget';
import { BudgetCard } from '../components/controls/BudgetCard';
import { ResultArea } from '../components/ResultArea';
import { SavedBuildGuard } from '../components/SavedBuildGuard';
import { CurrentPc } from '../components/upgrade/CurrentPc';
import { UpgradeList } from '../components/upgrade/UpgradeList';
import { useBudget } from '../hooks/useBudget';
import { useSaveUpgrade } from '../hooks/useSaveUpgrade';
import { useUpgrades } from '../hooks/useUpgrades';

function UpgradeContent({ header, build, items, otherItems }) {
  const { t } = useTranslation();
  const budget = useBudget(DEFAULT_UPGRADE_BUDGET_JPY);
  const [workloadName, setWorkloadName] = useState('gaming');
  const search = useUpgrades(workloadName, items);
  const saveUpgrade = useSaveUpgrade(build, otherItems);

  return (
    <Screen header={header}>
      <ScreenScrollView keyboardDismissMode="interactive">
        <CurrentPc name={build.name} items={items} />
        <BudgetCard
          label={t('suggestions.budget.label')}
          budget={budget}
          sliderBudgetsJpy={PART_BUDGETS_JPY}
          workloadName={workloadName}
          onChangeWorkload={setWorkloadName}
        />
        <ResultArea isStale={!budget.isValid}>
          {search && (
            <UpgradeList search={search} budget={budget} items={items} otherItems={otherItems} onSave={saveUpgrade} />
          )}
        </ResultArea>
      </ScreenScrollView>
    </Screen>
  );
}

export function UpgradeScreen({ route }) {
  const { t } = useTranslation();
  const header = <StackHeader hasCloseIcon title={t('suggestions.upgrade.title')} />;
  return <SavedBuildGuard requiresCoreParts buildId={route.params.buildId} header={header} Content={UpgradeContent} />;
}
