import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasFindings } from '../../../../../redux/compatibility/assessChange';
import { getVerdict } from '../../../../components/builds/statusText';
import { ChangeBadges } from '../../../../components/compatibility/ChangeBadges';
import { PartThumbnail } from '../../../../components/parts/PartThumbnail';
import { Button } from '../../../../components/ui/Button';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { formatYenDifference } from '../../../../infrastructure/formatters';
import { colors, spacing } from '../../../../infrastructure/theme';

function Outcome({ assessment, nextStepText }) {
  const { t } = useTranslation();
  const verdict = getVerdict(t, assessment.evaluation);

  return (
    <>
      {hasFindings(assessment) && (
        <View style={styles.badges}>
          <ChangeBadges assessment={assessment} />
        </View>
      )}
      <View style={styles.verdict}>
        <Icon name={verdict.icon} size={14} color={verdict.color} />
        <Text variant="caption" color={colors.textSecondary} style={styles.verdictText}>
          {nextStepText ?? t('checks.fixes.verdict', { verdict: verdict.text })}
        </Text>
      </View>
    </>
  );
}

/** A fix, with what it costs and what the build would be afterwards. An unknown `priceDifferenceJpy` is null. */
export function FixRow({
  part,
  detail,
  priceDifferenceJpy,
  priceNote,
  assessment,
  nextStepText,
  actionTitle,
  onApply,
}) {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.fix}>
      <View style={styles.row}>
        {!isNarrow && <PartThumbnail part={part} size="small" />}
        <View accessible style={styles.texts}>
          {part.maker && (
            <Text variant="caption" color={colors.textMuted}>
              {part.maker}
            </Text>
          )}
          <Text weight="semibold" numberOfLines={3}>
            {part.name}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {detail}
          </Text>
          {priceDifferenceJpy !== null && (
            <Text variant="label" color={priceDifferenceJpy < 0 ? colors.pass : colors.text}>
              {formatYenDifference(priceDifferenceJpy)}
            </Text>
          )}
          {priceNote && <Text variant={priceDifferenceJpy === null ? 'label' : 'caption'}>{priceNote}</Text>}
        </View>
        <Button
          isCompact
          variant="tinted"
          title={actionTitle}
          label={`${actionTitle}: ${part.name}`}
          onPress={onApply}
        />
      </View>
      <Outcome assessment={assessment} nextStepText={nextStepText} />
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { gap: 6, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  verdictText: { flex: 1 },
});
