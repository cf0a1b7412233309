import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Neighbors } from './Neighbors';
import { evaluateBuild } from '../../../../../redux/compatibility/evaluateBuild';
import { BuildSummaryCard } from '../../../../components/builds/BuildSummaryCard';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';
import { getNewItems } from '../../search/draft';
import { WORKLOADS } from '../../search/suggestionRules';
import { getBudgetNotes, getPartNotes } from '../../texts/notes';
import { getReasonText } from '../../texts/reasons';
import { NewPartRow } from '../NewPartRow';
import { NoteRow } from '../NoteRow';

function NoteCard({ notes }) {
  return (
    notes.length > 0 && (
      <ListCard>
        {notes.map((note) => (
          <NoteRow key={note.text} note={note} />
        ))}
      </ListCard>
    )
  );
}

/** `keptItems` and `otherItems` count in the summary. `partsBudgetJpy` is what the new parts may cost. */
export function SuggestedBuild({ result, workloadName, partsBudgetJpy, keptItems, otherItems, footnote, onChoose }) {
  const { t } = useTranslation();
  const { suggestion } = result;
  const { partsBySlot, totalPriceJpy } = suggestion;
  const workload = WORKLOADS[workloadName];
  const items = useMemo(() => [...keptItems, ...getNewItems(suggestion)], [keptItems, suggestion]);
  const evaluation = useMemo(() => evaluateBuild(items, otherItems), [items, otherItems]);

  return (
    <>
      <SectionHeader
        title={t('suggestions.suggestedBuild')}
        caption={t('suggestions.remaining', { unspent: partsBudgetJpy - totalPriceJpy })}
      />
      <View style={styles.cards}>
        <BuildSummaryCard items={items} otherItems={otherItems} evaluation={evaluation} />
        <Neighbors result={result} workload={workload} onChoose={onChoose} />
        <NoteCard notes={getBudgetNotes(t, result, partsBudgetJpy, workload)} />
        <ListCard>
          {getNewItems(suggestion).map(({ slot, part }) => (
            <NewPartRow key={slot} part={part} reason={getReasonText(t, slot, partsBySlot, workloadName)} />
          ))}
          {!partsBySlot.cooler && (
            <NoteRow note={{ icon: 'fan', color: colors.textMuted, text: t('suggestions.bundledCooler') }} />
          )}
        </ListCard>
        <NoteCard notes={getPartNotes(t, suggestion, evaluation, workloadName)} />
        <Text variant="caption" color={colors.textMuted}>
          {footnote}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
