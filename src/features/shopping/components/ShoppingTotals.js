import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectShoppingFigures } from '../../../../redux/builds/selectors';
import { getTotalText } from '../../../components/builds/priceTexts';
import { UnpricedNote } from '../../../components/builds/UnpricedNote';
import { Card } from '../../../components/ui/Card';
import { fitFontSize } from '../../../components/ui/fitFontSize';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { formatYen } from '../../../infrastructure/formatters';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../infrastructure/theme';

// Screen margins, card border, card padding and the gap between the two figures.
const HORIZONTAL_INSET = 2 * spacing.lg + 2 + 3 * spacing.lg;
const MAX_FIGURE_FONT_SIZE = 28;

function Caption(textProps) {
  return (
    <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...textProps} />
  );
}

function TotalFigure({ title, totals, fontSize, color }) {
  const { t } = useTranslation();

  return (
    <View accessible aria-label={`${title}: ${getTotalText(t, totals)}`} style={styles.figure}>
      <Caption>{title}</Caption>
      <Text variant="total" color={color} allowFontScaling={false} style={{ fontSize }}>
        {formatYen(totals.totalPriceJpy)}
      </Text>
      <UnpricedNote totals={totals} />
    </View>
  );
}

/** Stays above the list, so that a tick's effect on both totals is always in view. */
export function ShoppingTotals({ buildId }) {
  const { t } = useTranslation();
  const maxWidth = (useWindowDimensions().width - HORIZONTAL_INSET) / 2;
  const { paid, stillToBuy, boughtLineCount, purchaseLineCount } = useSelector((state) =>
    selectShoppingFigures(state, buildId),
  );
  const fontSize = fitFontSize(formatYen(paid.totalPriceJpy + stillToBuy.totalPriceJpy), {
    maxWidth,
    maxFontSize: MAX_FIGURE_FONT_SIZE,
  });
  const isFinished = boughtLineCount === purchaseLineCount;
  const progressText = isFinished
    ? t('shopping.finished')
    : t('builds.shopping.progress', { boughtLineCount, purchaseLineCount });
  const progressPercent = isFinished ? 100 : (100 * boughtLineCount) / purchaseLineCount;
  useAnnouncement(progressText);

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <TotalFigure title={t('shopping.paid')} totals={paid} fontSize={fontSize} color={colors.textSecondary} />
        <TotalFigure title={t('shopping.stillToBuy')} totals={stillToBuy} fontSize={fontSize} color={colors.text} />
      </View>
      <View style={styles.progress}>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${progressPercent}%` }]} />
        </View>
        <Caption weight="semibold" color={isFinished ? colors.accent : colors.textSecondary}>
          {progressText}
        </Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.summaryHighlight,
  },
  figures: { flexDirection: 'row', gap: spacing.lg },
  figure: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.controlSelected },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
