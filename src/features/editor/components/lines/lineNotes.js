import dayjs from 'dayjs';

import {
  getPurchaseQuantity,
  hasEnteredPrice,
  hasReferencePrice,
  isOwned,
  usesReferencePrice,
} from '../../../../../redux/builds/itemPrice';
import { getOwnedContext } from '../../../../components/builds/ownedContext';
import { getSlotNote } from '../../../../components/compatibility/findingTexts';
import { RESULT_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { formatDate, formatYenDifference } from '../../../../infrastructure/formatters';
import { colors } from '../../../../infrastructure/theme';

const MAX_RECENT_PRICE_AGE_DAYS = 60;

function getOwnedText(t, line) {
  return isOwned(line)
    ? t('editor.item.owned', { context: getOwnedContext(t, line) })
    : t('editor.item.partlyOwned', { quantity: line.ownedQuantity });
}

function getBoughtText(t, line) {
  return line.isBought ? t('editor.item.bought') : t('editor.item.partlyBought', { quantity: line.boughtQuantity });
}

/** Returns the badges of a line's row as `[{ text, color, icon? }]`. */
export function getLineBadges(t, line) {
  return [
    line.uncheckedCategory && { text: t('editor.item.unchecked'), color: colors.accent, icon: 'help-circle-outline' },
    line.ownedQuantity > 0 && { text: getOwnedText(t, line), color: colors.pass },
    line.boughtQuantity > 0 && { text: getBoughtText(t, line), color: colors.pass, icon: 'cart-check' },
    hasEnteredPrice(line) && !line.isBought && { text: t('editor.item.enteredPrice'), color: colors.accent },
    line.isCustom && { text: t('editor.item.custom'), color: colors.textSecondary },
    line.isDiscontinued && { text: t('editor.item.discontinued'), color: colors.warn },
  ].filter(Boolean);
}

function getPriceChangeNote(t, item) {
  if (item.addedPriceJpy === null || !hasReferencePrice(item.part) || item.boughtQuantity > 0) {
    return null;
  }
  const differenceJpy = (item.part.priceJpy - item.addedPriceJpy) * getPurchaseQuantity(item);
  if (differenceJpy === 0) {
    return null;
  }
  const key = hasEnteredPrice(item) ? 'editor.item.referencePriceChange' : 'editor.item.priceChange';
  const appearance =
    differenceJpy > 0
      ? { icon: 'trending-up', color: colors.textSecondary }
      : { icon: 'trending-down', color: colors.pass };
  return { text: t(key, { difference: formatYenDifference(differenceJpy) }), ...appearance };
}

function getOldPriceNote(t, item, { today, language }) {
  const { priceDate } = item.part;
  if (!usesReferencePrice(item) || !priceDate || dayjs(today).diff(priceDate, 'day') <= MAX_RECENT_PRICE_AGE_DAYS) {
    return null;
  }
  const text = t('editor.item.oldPrice', { month: formatDate(priceDate, language, 'month') });
  return { text, icon: 'clock-outline', color: colors.textMuted };
}

/** Returns the lines below an item's name as `[{ text, icon, color }]`. */
export function getItemNotes(t, item, { problems, today, language }) {
  const problemNotes = problems.map((problem) => ({
    text: getSlotNote(t, problem, item.slot),
    ...RESULT_APPEARANCE[problem.result],
  }));
  return [...problemNotes, getPriceChangeNote(t, item), getOldPriceNote(t, item, { today, language })].filter(Boolean);
}
