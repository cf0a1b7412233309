import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBuild } from '../../../components/builds/useCreateBuild';
import { Chip } from '../../../components/ui/Chip';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { ROUTES } from '../../../infrastructure/routes';
import { BUILD_BUDGETS_JPY, DEFAULT_BUDGET_JPY } from '../budget';
import { BudgetCard } from '../components/controls/BudgetCard';
import { PreferenceRow } from '../components/controls/PreferenceRow';
import { WindowsAllowance } from '../components/controls/WindowsAllowance';
import { SuggestionAction } from '../components/result/SuggestionAction';
import { SuggestionResult } from '../components/result/SuggestionResult';
import { ResultArea } from '../components/ResultArea';
import { useBudget } from '../hooks/useBudget';
import { useSuggestionResult } from '../hooks/useSuggestionResult';
import { useSuggestions } from '../hooks/useSuggestions';
import { clearPreferences, getApplicablePreferenceNames, NO_PREFERENCES } from '../search/preferences';
import { DEFAULT_WINDOWS_PRICE_JPY, WORKLOADS } from '../search/suggestionRules';
import { getSuggestedBuildName } from '../texts/buildName';

const NO_ITEMS = [];

export function SuggestionScreen({ navigation }) {
  const { t } = useTranslation();
  const { saveNewBuild } = useCreateBuild();
  const budget = useBudget(DEFAULT_BUDGET_JPY);
  const [workloadName, setWorkloadName] = useState('gaming');
  const [preferences, setPreferences] = useState(NO_PREFERENCES);
  const [hasWindows, setHasWindows] = useState(false);
  const [windowsPriceJpy, setWindowsPriceJpy] = useState(DEFAULT_WINDOWS_PRICE_JPY);

  const otherItems = useMemo(
    () =>
      hasWindows ? [{ name: t('suggestions.windows.lineName'), priceJpy: windowsPriceJpy, quantity: 1 }] : NO_ITEMS,
    [t, hasWindows, windowsPriceJpy],
  );
  const search = useSuggestions(workloadName, preferences);
  const result = useSuggestionResult(search, budget.budgetJpy, otherItems);

  const removeObstacle = useCallback((names) => {
    setPreferences((currentPreferences) => clearPreferences(currentPreferences, names));
    if (names.includes('windows')) {
      setHasWindows(false);
    }
  }, []);

  function saveSuggestion() {
    const name = getSuggestedBuildName(t, result.workloadName, result.budgetJpy);
    const buildId = saveNewBuild({ name, parts: result.suggestion.parts, otherItems: result.reservedItems });
    if (buildId !== null) {
      navigation.replace(ROUTES.editor, { buildId });
    }
  }

  return (
    <Screen
      header={<StackHeader hasCloseIcon title={t('suggestions.title')} />}
      footer={
        <SuggestionAction title={t('suggestions.save')} result={result} budget={budget} onAccept={saveSuggestion} />
      }
    >
      <ScreenScrollView keyboardDismissMode="interactive">
        <BudgetCard
          label={t('suggestions.budget.label')}
          budget={budget}
          sliderBudgetsJpy={BUILD_BUDGETS_JPY}
          workloadName={workloadName}
          onChangeWorkload={setWorkloadName}
        />
        <PreferenceRow
          names={getApplicablePreferenceNames(WORKLOADS[workloadName])}
          preferences={preferences}
          onChange={setPreferences}
        >
          <Chip
            title={t('suggestions.windows.chip')}
            label={t('suggestions.windows.title')}
            isSelected={hasWindows}
            onPress={() => setHasWindows(!hasWindows)}
          />
        </PreferenceRow>
        {hasWindows && <WindowsAllowance priceJpy={windowsPriceJpy} onChange={setWindowsPriceJpy} />}
        <ResultArea isStale={!budget.isValid}>
          {result && (
            <SuggestionResult
              result={result}
              keptItems={NO_ITEMS}
              otherItems={result.reservedItems}
              footnote={t(hasWindows ? 'suggestions.footnoteWithWindows' : 'suggestions.footnote')}
              onChooseBudget={budget.chooseBudget}
              onRemoveObstacle={removeObstacle}
            />
          )}
        </ResultArea>
      </ScreenScrollView>
    </Screen>
  );
}
