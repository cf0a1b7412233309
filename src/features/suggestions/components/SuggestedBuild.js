import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnspentNote } from './UnspentNote';
import { evaluateBuild } from '../../../../redux/compatibility/evaluateBuild';
import { BuildSummaryCard } from '../../../components/builds/BuildSummaryCard';
import { ItemSummary } from '../../../components/builds/ItemSummary';
import { ListCard } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { ROUTES } from '../../../infrastructure/routes';
import { colors, spacing } from '../../../infrastructure/theme';

// A smaller remainder needs no explanation.
const MIN_EXPLAINED_UNSPENT_RATIO = 0.05;

function createItem(part) {
  return { slot: part.category, position: 0, part, quantity: 1 };
}

const SuggestionSummary = memo(function SuggestionSummary({ parts }) {
  const items = parts.map(createItem);
  return <BuildSummaryCard items={items} evaluation={evaluateBuild(items)} />;
});

const SuggestedPartRow = memo(function SuggestedPartRow({ part }) {
  const navigation = useNavigation();
  return (
    <ItemSummary item={createItem(part)} onPress={() => navigation.navigate(ROUTES.partDetail, { partId: part.id })} />
  );
});

export function SuggestedBuild({ budgetJpy, suggestion, nextSuggestion }) {
  const { t } = useTranslation();
  const unspentJpy = budgetJpy - suggestion.totalPriceJpy;
  const hasCooler = suggestion.parts.some(({ category }) => category === 'cooler');

  return (
    <>
      <SectionHeader
        title={t('suggestions.suggestedBuild')}
        caption={t('suggestions.remaining', { unspent: unspentJpy })}
      />
      <View style={styles.cards}>
        <SuggestionSummary parts={suggestion.parts} />
        {unspentJpy >= budgetJpy * MIN_EXPLAINED_UNSPENT_RATIO && (
          <UnspentNote unspentJpy={unspentJpy} nextSuggestion={nextSuggestion} />
        )}
        <ListCard>
          {suggestion.parts.map((part) => (
            <SuggestedPartRow key={part.category} part={part} />
          ))}
          {!hasCooler && (
            <Text variant="explanation" color={colors.textSecondary} style={styles.bundledCooler}>
              {t('suggestions.bundledCooler')}
            </Text>
          )}
        </ListCard>
        <Text variant="caption" color={colors.textMuted}>
          {t('suggestions.footnote')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  bundledCooler: { padding: spacing.md },
});
