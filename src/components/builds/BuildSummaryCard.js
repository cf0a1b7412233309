import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CheckStrip } from './CheckStrip';
import { BuildDiagram } from './diagram/BuildDiagram';
import { StatusBadge } from './StatusBadge';
import { UnpricedNote } from './UnpricedNote';
import { hasUserPrice } from '../../../redux/builds/itemPrice';
import { formatYen } from '../../infrastructure/formatters';
import { colors, spacing, textVariants } from '../../infrastructure/theme';
import { Card } from '../ui/Card';
import { fitFontSize } from '../ui/fitFontSize';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

// Screen margins, card border, card padding and the gap between the two columns.
const HORIZONTAL_INSET = 2 * spacing.lg + 2 + 3 * 14;
const MIN_FIGURES_WIDTH = 140;
const MAX_DIAGRAM_WIDTH = 190;

function SummaryGradient() {
  const gradientId = useId();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="0.9">
          <Stop offset="0" stopColor={colors.summaryHighlight} />
          <Stop offset="1" stopColor={colors.card} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function describeDiagram(t, items, slotResults) {
  const problemSlots = Object.keys(slotResults).map((slot) => t(`common.categories.${slot}`));
  const sentences = [t('builds.summary.diagram', { count: items.length })];
  if (problemSlots.length > 0) {
    sentences.push(t('builds.summary.diagramProblems', { slots: problemSlots.join(t('common.listSeparator')) }));
  }
  return sentences.join(' ');
}

/** Without `onPressCheck` the five check icons are not buttons. */
export const BuildSummaryCard = memo(function BuildSummaryCard({ items, otherItems = [], evaluation, onPressCheck }) {
  const { t } = useTranslation();
  const contentWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const diagramWidth = Math.min(contentWidth * 0.52, contentWidth - MIN_FIGURES_WIDTH, MAX_DIAGRAM_WIDTH);

  const { slotResults } = evaluation;
  const totalText = formatYen(evaluation.totalPriceJpy);
  const fontSize = fitFontSize(totalText, {
    maxWidth: contentWidth - diagramWidth,
    maxFontSize: textVariants.total.fontSize,
  });

  return (
    <Card>
      <SummaryGradient />
      <View style={styles.columns}>
        <BuildDiagram
          isAnimated
          items={items}
          slotResults={slotResults}
          width={diagramWidth}
          accessibilityLabel={describeDiagram(t, items, slotResults)}
        />
        <View style={styles.figures}>
          <StatusBadge isStacked evaluation={evaluation} style={styles.status} />
          <View accessible>
            <Text variant="caption" color={colors.textMuted}>
              {t(
                [...items, ...otherItems].some(hasUserPrice)
                  ? 'builds.summary.yourTotal'
                  : 'builds.summary.referenceTotal',
              )}
            </Text>
            <Text variant="total" maxFontSizeMultiplier={1} style={{ fontSize }}>
              {totalText}
            </Text>
            <UnpricedNote totals={evaluation} />
          </View>
          <View style={styles.stats}>
            <Stat
              title={t('builds.summary.power')}
              value={evaluation.status === 'empty' ? null : evaluation.estimatedPowerW}
              unit="W"
            />
            <Stat title={t('builds.summary.cores')} value={evaluation.coreCount} />
            <Stat title={t('builds.summary.score')} value={evaluation.performanceScore} />
          </View>
        </View>
      </View>
      <CheckStrip checks={evaluation.checks} onPressCheck={onPressCheck} />
    </Card>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  figures: { flex: 1, gap: spacing.sm },
  status: { marginBottom: spacing.xxs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
});
