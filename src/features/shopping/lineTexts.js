import { getPurchaseQuantity, isOwned } from '../../../redux/builds/itemPrice';
import { getUnitPricesText } from '../../components/builds/priceTexts';

/** Returns how many units to buy and at what price, or null for a plain single one. */
export function getQuantityText(t, line) {
  const { quantity, ownedQuantity, boughtQuantity, isBought } = line;
  if (quantity === 1) {
    return null;
  }
  if (isOwned(line)) {
    return `×${quantity}`;
  }
  return [
    getUnitPricesText(t, line) ?? `×${getPurchaseQuantity(line)}`,
    ownedQuantity > 0 && t('shopping.ownedUnits', { count: ownedQuantity }),
    boughtQuantity > 0 && !isBought && t('shopping.boughtUnits', { count: boughtQuantity }),
  ]
    .filter(Boolean)
    .join('\n');
}
