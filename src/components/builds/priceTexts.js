import { getPriceGroups } from '../../../redux/builds/itemPrice';
import { formatYen } from '../../infrastructure/formatters';

/** `priceJpy` is null when the price is unknown. */
export function getPriceText(t, priceJpy) {
  return priceJpy === null ? t('common.price.unknown') : formatYen(priceJpy);
}

/** Returns "¥1,500 × 3" or "¥1,500 × 2 + ¥1,800 × 1", or null when no unit of `line` has a price. */
export function getUnitPricesText(t, line) {
  const priceGroups = getPriceGroups(line);
  return priceGroups.some(({ priceJpy }) => priceJpy !== null)
    ? priceGroups.map(({ quantity, priceJpy }) => `${getPriceText(t, priceJpy)} × ${quantity}`).join(' + ')
    : null;
}

/** Returns "+ 2 unpriced", or null when the total includes every item. */
export function getUnpricedText(t, { unpricedItemCount }) {
  return unpricedItemCount > 0 ? t('common.price.unpriced', { count: unpricedItemCount }) : null;
}

/** Returns "¥182,400", or "¥182,400 + 2 unpriced". */
export function getTotalText(t, totals) {
  return [formatYen(totals.totalPriceJpy), getUnpricedText(t, totals)].filter(Boolean).join(' ');
}
