import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UpgradeCard } from './UpgradeCard';
import { getBuildParts } from '../../../../../redux/compatibility/buildParts';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';
import { findUnscoredSlots } from '../../search/scores';
import { WORKLOADS } from '../../search/suggestionRules';
import { findUpgrades } from '../../search/upgrades';

function NoUpgrade({ cheapestUpgrade, unscoredText, onChooseBudget }) {
  const { t } = useTranslation();

  if (!cheapestUpgrade) {
    return (
      <EmptyState
        icon={unscoredText ? 'help-circle-outline' : 'thumb-up-outline'}
        title={t(`suggestions.upgrade.none.${unscoredText ? 'unscoredTitle' : 'title'}`)}
        message={unscoredText ?? t('suggestions.upgrade.none.message')}
      />
    );
  }
  const minimum = cheapestUpgrade.totalPriceJpy;
  return (
    <EmptyState
      icon="piggy-bank-outline"
      title={t('suggestions.upgrade.belowMinimum.title')}
      message={t('suggestions.upgrade.belowMinimum.message', { minimum })}
    >
      <Button
        title={t('suggestions.upgrade.belowMinimum.action', { minimum })}
        onPress={() => onChooseBudget(minimum)}
      />
    </EmptyState>
  );
}

/** `search` is the result of `useUpgrades`, and `budget` that of `useBudget`. */
export function UpgradeList({ search, budget, items, otherItems, onSave }) {
  const { t } = useTranslation();
  const { workloadName } = search;
  const { upgrades, cheapestUpgrade } = findUpgrades(search.upgrades, useDeferredValue(budget.budgetJpy));
  const currentPartsBySlot = useMemo(() => getBuildParts(items), [items]);
  const unscoredSlots = findUnscoredSlots(currentPartsBySlot, WORKLOADS[workloadName]);
  const unscoredText =
    unscoredSlots.length > 0
      ? t(`suggestions.upgrade.unscored.${unscoredSlots.length > 1 ? 'both' : unscoredSlots[0]}`)
      : null;

  if (upgrades.length === 0) {
    return (
      <NoUpgrade cheapestUpgrade={cheapestUpgrade} unscoredText={unscoredText} onChooseBudget={budget.chooseBudget} />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('suggestions.upgrade.heading')}
        caption={upgrades.length > 1 && t('suggestions.upgrade.order')}
      />
      <View style={styles.cards}>
        {upgrades.map((upgrade, index) => (
          <UpgradeCard
            key={upgrade.kind}
            upgrade={upgrade}
            rank={index + 1}
            workloadName={workloadName}
            currentPartsBySlot={currentPartsBySlot}
            otherItems={otherItems}
            isDisabled={!budget.isValid}
            onSave={onSave}
          />
        ))}
        {unscoredText && (
          <Text variant="caption" color={colors.textMuted}>
            {unscoredText}
          </Text>
        )}
        <Text variant="caption" color={colors.textMuted}>
          {t('suggestions.upgrade.footnote')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
