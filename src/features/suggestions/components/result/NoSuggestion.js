import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';

/**
 * Says why no build is within the budget. `minBudgetJpy` is null when there is none at any budget. Each of `obstacles`
 * is `{ names, minBudgetJpy }`: preferences whose removal brings a build within the budget.
 */
export function NoSuggestion({ budgetJpy, minBudgetJpy, obstacles, hasKeptParts, onRemoveObstacle }) {
  const { t } = useTranslation();
  const joinNames = (names, separator) =>
    names.map((name) => t(`suggestions.preferences.quotedNames.${name}`)).join(t(`suggestions.obstacles.${separator}`));

  function getMessage() {
    if (obstacles.length > 0) {
      const names = obstacles.length > 1 ? obstacles.flatMap((obstacle) => obstacle.names) : obstacles[0].names;
      return t('suggestions.obstacles.message', { names: joinNames(names, obstacles.length > 1 ? 'or' : 'and') });
    }
    return minBudgetJpy === null
      ? t(`suggestions.unavailable.${hasKeptParts ? 'keptParts' : 'catalog'}`)
      : t('suggestions.belowMinimum.message', { shortfall: minBudgetJpy - budgetJpy });
  }

  return (
    <EmptyState
      icon={minBudgetJpy === null ? 'package-variant' : 'wallet-outline'}
      title={
        minBudgetJpy === null
          ? t('suggestions.unavailable.title')
          : t('suggestions.belowMinimum.title', { minimum: minBudgetJpy })
      }
      message={getMessage()}
    >
      {obstacles.map((obstacle) => (
        <Button
          key={obstacle.names.join()}
          variant="secondary"
          title={t('suggestions.obstacles.remove', {
            names: joinNames(obstacle.names, 'and'),
            minimum: obstacle.minBudgetJpy,
          })}
          onPress={() => onRemoveObstacle(obstacle.names)}
        />
      ))}
    </EmptyState>
  );
}
