import { getReplacementQuantity } from '../../../../redux/builds/buildItems';
import { getItemPriceJpy } from '../../../../redux/builds/itemPrice';
import { getPriceText } from '../../../components/builds/priceTexts';

/** Returns "2 kits: ¥26,000" if `part` replaces `item` with several units, or else null. */
export function getReplacementQuantityText(t, item, part) {
  const quantity = getReplacementQuantity(item);
  if (quantity === 1) {
    return null;
  }
  const priceText = getPriceText(t, getItemPriceJpy({ part, quantity }));
  return t(`parts.quantities.${part.category}`, { quantity, priceText });
}
