import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from './Figure';
import { MetricBar } from './MetricBar';
import { CellText, TableCell, TableRow } from './TableRow';
import { Icon } from '../../../components/ui/Icon';
import { UNKNOWN_VALUE_TEXT } from '../../../infrastructure/formatters';
import { colors, compareSeriesColors, getTint, radii, spacing } from '../../../infrastructure/theme';

export function MetricRow({ row, layout }) {
  const { t } = useTranslation();
  const figureTexts = row.cells.map(({ valueText }) => valueText ?? UNKNOWN_VALUE_TEXT);

  return (
    <TableRow title={row.title} hint={row.hint} footnote={row.noBestReason} layout={layout}>
      {row.cells.map(({ build, valueText, barFraction, isBest, notes }, columnIndex) => (
        <TableCell
          key={build.id}
          buildName={build.name}
          spokenTexts={[row.title, valueText ?? t('compare.noValue'), ...notes, isBest && t('compare.best')]}
          layout={layout}
          style={[styles.cell, isBest && styles.bestCell]}
        >
          <Figure
            text={figureTexts[columnIndex]}
            rowTexts={figureTexts}
            maxWidth={layout.contentWidth}
            variant="price"
            color={isBest ? colors.pass : colors.text}
          />
          <MetricBar fraction={barFraction} width={layout.contentWidth} color={compareSeriesColors[columnIndex]} />
          {notes.map((note) => (
            <CellText key={note} color={colors.textSecondary}>
              {note}
            </CellText>
          ))}
          {isBest && (
            <View style={styles.bestMarker}>
              <Icon name="star" size={12} color={colors.onAccent} />
            </View>
          )}
        </TableCell>
      ))}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  cell: { marginTop: spacing.xxs, paddingVertical: spacing.sm, borderRadius: 10 },
  bestCell: { backgroundColor: getTint(colors.pass) },
  bestMarker: {
    position: 'absolute',
    top: -4,
    right: 0,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.pass,
  },
});
