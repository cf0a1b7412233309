import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BuildDiagram } from '../../../components/builds/diagram/BuildDiagram';
import { getUnpricedText } from '../../../components/builds/priceTexts';
import { StatusBadge } from '../../../components/builds/StatusBadge';
import { fitFontSize } from '../../../components/ui/fitFontSize';
import { Stat } from '../../../components/ui/Stat';
import { Text } from '../../../components/ui/Text';
import { formatYen } from '../../../infrastructure/formatters';
import { colors, spacing } from '../../../infrastructure/theme';
import { getTotalContext } from '../text/summaryLines';

const DIAGRAM_WIDTH = 228;
const COLUMN_GAP = 22;
const TOTAL_FONT = { fontSize: 44, lineHeight: 53 };

export function ImageSummary({ build, width }) {
  const { t } = useTranslation();
  const { items, evaluation } = build;
  const totalText = formatYen(evaluation.totalPriceJpy);
  const unpricedText = getUnpricedText(t, evaluation);
  const fontSize = fitFontSize(totalText, {
    maxWidth: width - DIAGRAM_WIDTH - COLUMN_GAP,
    maxFontSize: TOTAL_FONT.fontSize,
  });

  return (
    <View style={styles.columns}>
      <BuildDiagram items={items} slotResults={evaluation.slotResults} width={DIAGRAM_WIDTH} />
      <View style={styles.figures}>
        <StatusBadge evaluation={evaluation} />
        <View>
          <Text variant="detail" color={colors.textSecondary}>
            {t('share.image.total', { context: getTotalContext(build) })}
          </Text>
          <Text variant="total" style={[TOTAL_FONT, { fontSize }]}>
            {totalText}
          </Text>
          {unpricedText && (
            <Text variant="label" color={colors.textSecondary}>
              {unpricedText}
            </Text>
          )}
        </View>
        <View style={styles.stats}>
          <Stat title={t('builds.summary.power')} value={evaluation.estimatedPowerW} unit="W" />
          <Stat title={t('builds.summary.cores')} value={evaluation.coreCount} />
          <Stat title={t('builds.summary.score')} value={evaluation.performanceScore} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  figures: { flex: 1, gap: spacing.md },
  stats: { flexDirection: 'row', justifyContent: 'space-between' },
});
