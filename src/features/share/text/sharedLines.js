import { hasEnteredPrice, isOwned } from '../../../../redux/builds/itemPrice';
import { getStatusText } from '../../../components/builds/statusText';

export function getSlotPrefix(t, { slot }) {
  return t('share.text.slotPrefix', { slot: t(`common.shortCategories.${slot}`) });
}

export function getQuantitySuffix({ quantity }) {
  return quantity > 1 ? ` ×${quantity}` : '';
}

export function getTotalLine(t, items, { totalPriceJpy }) {
  const hasPriceOverride = items.some((item) => isOwned(item) || hasEnteredPrice(item));
  return t(hasPriceOverride ? 'share.text.adjustedTotal' : 'share.text.referenceTotal', { total: totalPriceJpy });
}

export function getStatusLine(t, evaluation) {
  return t('share.text.status', { status: getStatusText(t, evaluation) });
}
