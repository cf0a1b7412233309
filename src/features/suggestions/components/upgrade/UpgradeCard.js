import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GainBar } from './GainBar';
import { evaluateBuild } from '../../../../../redux/compatibility/evaluateBuild';
import { StatusBadge } from '../../../../components/builds/StatusBadge';
import { Button } from '../../../../components/ui/Button';
import { ListCard } from '../../../../components/ui/Card';
import { RichText } from '../../../../components/ui/RichText';
import { Text } from '../../../../components/ui/Text';
import { formatYen } from '../../../../infrastructure/formatters';
import { colors, getTint, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../../infrastructure/theme';
import { getNewItems } from '../../search/draft';
import { WORKLOADS } from '../../search/suggestionRules';
import { getCpuLossText, getIndexChanges } from '../../texts/differences';
import { getPartNotes } from '../../texts/notes';
import { getUpgradeReasonText } from '../../texts/reasons';
import { NewPartRow } from '../NewPartRow';
import { NoteRow } from '../NoteRow';

export const UpgradeCard = memo(function UpgradeCard({
  upgrade,
  rank,
  workloadName,
  currentPartsBySlot,
  otherItems,
  isDisabled,
  onSave,
}) {
  const { t } = useTranslation();
  const { kind, partsBySlot, totalPriceJpy } = upgrade;
  const evaluation = evaluateBuild(upgrade.items, otherItems);
  const lossText = getCpuLossText(t, currentPartsBySlot, partsBySlot, WORKLOADS[workloadName]);
  const title = t(`suggestions.upgrade.kinds.${kind}`);

  return (
    <ListCard>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <View style={styles.rank}>
            <Text variant="label" weight="bold" color={colors.accent} maxFontSizeMultiplier={1}>
              {rank}
            </Text>
          </View>
          <Text role="heading" variant="name" style={styles.title}>
            {title}
          </Text>
          <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatYen(totalPriceJpy)}
          </Text>
        </View>
        {getIndexChanges(currentPartsBySlot, partsBySlot, WORKLOADS[workloadName]).map((change) => (
          <GainBar key={change.indexName} change={change} />
        ))}
        {lossText && <RichText variant="detail">{lossText}</RichText>}
      </View>
      {getNewItems(upgrade).map(({ slot, part }) => (
        <NewPartRow
          key={slot}
          part={part}
          reason={getUpgradeReasonText(t, slot, { currentPartsBySlot, partsBySlot }, workloadName)}
        />
      ))}
      {!partsBySlot.cooler && upgrade.newSlots.includes('cpu') && (
        <NoteRow note={{ icon: 'fan', color: colors.textMuted, text: t('suggestions.bundledCooler') }} />
      )}
      {getPartNotes(t, upgrade, evaluation, workloadName).map((note) => (
        <NoteRow key={note.text} note={note} />
      ))}
      <View style={styles.actions}>
        <StatusBadge evaluation={evaluation} />
        <Button
          variant={rank === 1 ? 'primary' : 'tinted'}
          title={t('suggestions.upgrade.save')}
          label={`${t('suggestions.upgrade.save')}: ${title}`}
          disabled={isDisabled}
          onPress={() => onSave(upgrade)}
        />
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  summary: { gap: 10, padding: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rank: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accent),
  },
  title: { flex: 1 },
  actions: { gap: 10, padding: spacing.md },
});
