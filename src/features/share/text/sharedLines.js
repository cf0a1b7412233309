import { hasUserPrice } from '../../../../redux/builds/itemPrice';
import { getStatusText } from '../../../components/builds/statusText';

export function getSlotPrefix(t, { slot }) {
  return t('share.text.slotPrefix', { slot: t(`common.shortCategories.${slot}`) });
}

export function getQuantitySuffix({ quantity }) {
  return quantity > 1 ? ` ×${quantity}` : '';
}

export function getTotalLine(t, items, { totalPriceJpy }) {
  const key = items.some(hasUserPrice) ? 'share.text.adjustedTotal' : 'share.text.referenceTotal';
  return t(key, { total: totalPriceJpy });
}

export function getStatusLine(t, evaluation) {
  return t('share.text.status', { status: getStatusText(t, evaluation) });
}
