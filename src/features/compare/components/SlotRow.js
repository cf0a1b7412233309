import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from './Figure';
import { CellText, TableCell, TableRow } from './TableRow';
import { getItemPriceJpy, hasUserPrice, isOwned } from '../../../../redux/builds/itemPrice';
import { getOwnedContext } from '../../../components/builds/ownedContext';
import { getPriceText } from '../../../components/builds/priceTexts';
import { fitFontSize } from '../../../components/ui/fitFontSize';
import { colors, spacing } from '../../../infrastructure/theme';

// A name is sized so that such a word stays on one line.
const LONG_WORD = 'MasterCase';
const MIN_NAME_FONT_SIZE = 11;
const MAX_NAME_FONT_SIZE = 13;

function getLineTexts(t, line) {
  const { part, name = part.name, quantity, isDiscontinued, uncheckedCategory } = line;
  const notes = [
    isOwned(line) && t('compare.parts.owned', { context: getOwnedContext(t, line) }),
    part && !isOwned(line) && hasUserPrice(line) && t('compare.parts.enteredPrice'),
    isDiscontinued && t('compare.parts.discontinued'),
    uncheckedCategory && t('compare.parts.unchecked'),
  ];
  return {
    name: quantity > 1 ? `${name} ×${quantity}` : name,
    price: getPriceText(t, getItemPriceJpy(line)),
    notes: notes.filter(Boolean),
  };
}

function SlotCell({ title, cell, layout }) {
  const { t } = useTranslation();
  const lineTexts = cell.lines.map((line) => getLineTexts(t, line));
  const nameFontSize = Math.max(
    MIN_NAME_FONT_SIZE,
    fitFontSize(LONG_WORD, { maxWidth: layout.contentWidth, maxFontSize: MAX_NAME_FONT_SIZE }),
  );
  const emptyText = cell.lines.length === 0 && t('compare.parts.none');
  const spokenTexts = lineTexts.flatMap(({ name, price, notes }) => [name, price, ...notes]);

  return (
    <TableCell
      buildName={cell.build.name}
      spokenTexts={[title, emptyText, ...spokenTexts]}
      layout={layout}
      style={styles.cell}
    >
      {emptyText && <CellText color={colors.textMuted}>{emptyText}</CellText>}
      {lineTexts.map(({ name, price, notes }, position) => (
        <View key={position} style={styles.item}>
          <Figure text={price} maxWidth={layout.contentWidth} variant="detail" />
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
  const title = t(row.titleKey);

  return (
    <TableRow title={title} hint={!row.hasDifference && t('compare.parts.same')} layout={layout}>
      {row.cells.map((cell) => (
        <SlotCell key={cell.build.id} title={title} cell={cell} layout={layout} />
      ))}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md },
  item: { gap: spacing.xxs },
});
