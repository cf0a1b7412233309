import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addParts } from '../../../../redux/builds/thunks';
import { useEditBuild } from '../../../components/builds/useEditBuild';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { getDefaultFillBudgetJpy, PART_BUDGETS_JPY } from '../budget';
import { BudgetCard } from '../components/controls/BudgetCard';
import { PreferenceRow } from '../components/controls/PreferenceRow';
import { SuggestionAction } from '../components/result/SuggestionAction';
import { SuggestionResult } from '../components/result/SuggestionResult';
import { ResultArea } from '../components/ResultArea';
import { SavedBuildGuard } from '../components/SavedBuildGuard';
import { useBudget } from '../hooks/useBudget';
import { useSuggestionResult } from '../hooks/useSuggestionResult';
import { useSuggestions } from '../hooks/useSuggestions';
import { getNewItems } from '../search/draft';
import { clearPreferences, getApplicablePreferenceNames, NO_PREFERENCES } from '../search/preferences';
import { WORKLOADS } from '../search/suggestionRules';
import { listParts } from '../search/suggestions';

function FillBuildContent({ header, build, items, otherItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editBuild = useEditBuild();
  const [workloadName, setWorkloadName] = useState('gaming');
  const [preferences, setPreferences] = useState(NO_PREFERENCES);

  const keptParts = useMemo(() => listParts(items), [items]);
  const search = useSuggestions(workloadName, preferences, keptParts);
  const budget = useBudget(
    search && getDefaultFillBudgetJpy(keptParts, search.suggestions, WORKLOADS[search.workloadName]),
  );
  const result = useSuggestionResult(search, budget.budgetJpy);
  const preferenceNames = getApplicablePreferenceNames(
    WORKLOADS[workloadName],
    items.map((item) => item.slot),
  );

  const removeObstacle = useCallback(
    (names) => setPreferences((currentPreferences) => clearPreferences(currentPreferences, names)),
    [],
  );

  function addSuggestedParts() {
    const parts = listParts(getNewItems(result.suggestion));
    navigation.goBack();
    editBuild(build.id, addParts({ buildId: build.id, parts }), {
      message: t('suggestions.fill.added', { count: parts.length }),
    });
  }

  const newPartCount = result?.suggestion?.newSlots.length;
  const actionTitle = newPartCount
    ? t('suggestions.fill.addCount', { count: newPartCount, total: result.suggestion.totalPriceJpy })
    : t('suggestions.fill.add');

  return (
    <Screen
      header={header}
      footer={<SuggestionAction title={actionTitle} result={result} budget={budget} onAccept={addSuggestedParts} />}
    >
      {search && (
        <ScreenScrollView keyboardDismissMode="interactive">
          <BudgetCard
            label={t('suggestions.fill.budget')}
            budget={budget}
            sliderBudgetsJpy={PART_BUDGETS_JPY}
            workloadName={workloadName}
            onChangeWorkload={setWorkloadName}
          />
          <PreferenceRow names={preferenceNames} preferences={preferences} onChange={setPreferences} />
          <ResultArea isStale={!budget.isValid}>
            {result && (
              <SuggestionResult
                result={result}
                keptItems={items}
                otherItems={otherItems}
                footnote={t('suggestions.fill.footnote')}
                onChooseBudget={budget.chooseBudget}
                onRemoveObstacle={removeObstacle}
              />
            )}
          </ResultArea>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function FillBuildScreen({ route }) {
  const { t } = useTranslation();
  const header = <StackHeader hasCloseIcon title={t('suggestions.fill.title')} />;
  return <SavedBuildGuard buildId={route.params.buildId} header={header} Content={FillBuildContent} />;
}
