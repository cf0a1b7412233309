import { hasEnteredPrice, isOwned } from '../../../../../redux/builds/itemPrice';
import { getSlotNote } from '../../../../components/compatibility/findingTexts';
import { RESULT_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { formatYenDifference } from '../../../../infrastructure/formatters';
import { colors } from '../../../../infrastructure/theme';

/** Returns the badges of an item's row as `[{ text, color }]`. */
export function getItemBadges(t, item) {
  return [
    isOwned(item) && { text: t('editor.item.owned'), color: colors.pass },
    hasEnteredPrice(item) && { text: t('editor.item.enteredPrice'), color: colors.accent },
    item.isCustom && { text: t('editor.item.custom'), color: colors.textSecondary },
    item.isDiscontinued && { text: t('editor.item.discontinued'), color: colors.warn },
  ].filter(Boolean);
}

function getPriceChangeNote(t, item) {
  const differenceJpy = (item.part.priceJpy - item.addedPriceJpy) * item.quantity;
  if (differenceJpy === 0 || isOwned(item)) {
    return null;
  }
  const key = hasEnteredPrice(item) ? 'editor.item.referencePriceChange' : 'editor.item.priceChange';
  const appearance =
    differenceJpy > 0
      ? { icon: 'trending-up', color: colors.textSecondary }
      : { icon: 'trending-down', color: colors.pass };
  return { text: t(key, { difference: formatYenDifference(differenceJpy) }), ...appearance };
}

/** Returns the lines below an item's name as `[{ text, icon, color }]`. */
export function getItemNotes(t, item, problems) {
  const problemNotes = problems.map((problem) => ({
    text: getSlotNote(t, problem, item.slot),
    ...RESULT_APPEARANCE[problem.result],
  }));
  return [...problemNotes, getPriceChangeNote(t, item)].filter(Boolean);
}
