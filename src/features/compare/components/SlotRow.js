import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from './Figure';
import { CellText, TableCell, TableRow } from './TableRow';
import { getItemPriceJpy, hasUserPrice, isOwned } from '../../../../redux/builds/itemPrice';
import { formatYen, UNKNOWN_VALUE_TEXT } from '../../../infrastructure/formatters';
import { colors, compareSeriesColors, spacing } from '../../../infrastructure/theme';

const SCORED_SLOTS = ['cpu', 'gpu'];

// A name is sized so that a word such as VENGEANCE stays on one line.
const LONG_WORD_WIDTH_EM = 6.2;
const MIN_NAME_FONT_SIZE = 11;
const MAX_NAME_FONT_SIZE = 13;

function getItemTexts(t, item) {
  const { slot, part, quantity, isDiscontinued } = item;
  const notes = [
    hasUserPrice(item) && t(isOwned(item) ? 'compare.parts.owned' : 'compare.parts.enteredPrice'),
    isDiscontinued && t('compare.parts.discontinued'),
  ];
  return {
    name: quantity > 1 ? `${part.name} ×${quantity}` : part.name,
    score: SCORED_SLOTS.includes(slot) && t('compare.parts.score', { score: part.perfScore ?? UNKNOWN_VALUE_TEXT }),
    price: formatYen(getItemPriceJpy(item)),
    notes: notes.filter(Boolean),
  };
}

function SlotCell({ title, cell, seriesColor, layout }) {
  const { t } = useTranslation();
  const itemTexts = cell.items.map((item) => getItemTexts(t, item));
  const nameFontSize = clamp(layout.contentWidth / LONG_WORD_WIDTH_EM, MIN_NAME_FONT_SIZE, MAX_NAME_FONT_SIZE);
  const emptyText = cell.items.length === 0 && t('compare.parts.none');
  const spokenTexts = itemTexts.flatMap(({ name, score, price, notes }) => [name, score, price, ...notes]);

  return (
    <TableCell
      buildName={cell.build.name}
      spokenTexts={[title, emptyText, ...spokenTexts]}
      layout={layout}
      style={styles.cell}
    >
      {emptyText && <CellText color={colors.textMuted}>{emptyText}</CellText>}
      {itemTexts.map(({ name, score, price, notes }, position) => (
        <View key={position} style={styles.item}>
          <Figure text={price} maxWidth={layout.contentWidth} variant="detail" />
          {score && (
            <CellText weight="semibold" color={seriesColor}>
              {score}
            </CellText>
          )}
          <CellText color={colors.textSecondary} style={{ fontSize: nameFontSize }}>
            {name}
          </CellText>
          {notes.map((note) => (
            <CellText key={note} color={colors.textMuted}>
              {note}
            </CellText>
          ))}
        </View>
      ))}
    </TableCell>
  );
}

export function SlotRow({ row, layout }) {
  const { t } = useTranslation();
  const title = t(`common.categories.${row.slot}`);

  return (
    <TableRow title={title} hint={!row.hasDifference && t('compare.parts.same')} layout={layout}>
      {row.cells.map((cell, columnIndex) => (
        <SlotCell
          key={cell.build.id}
          title={title}
          cell={cell}
          seriesColor={compareSeriesColors[columnIndex]}
          layout={layout}
        />
      ))}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md },
  item: { gap: spacing.xxs },
});
