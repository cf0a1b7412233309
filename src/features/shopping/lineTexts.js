import { getPurchaseQuantity, isOwned } from '../../../redux/builds/itemPrice';

/** Returns "CPU · AMD", or "Other item". */
export function getLineCaption(t, { part, uncheckedCategory }) {
  const category = part?.category ?? uncheckedCategory;
  return [category ? t(`common.categories.${category}`) : t('shopping.otherItem'), part?.maker]
    .filter(Boolean)
    .join(' · ');
}

/** Returns how many units to buy, or null for a plain single one. */
export function getQuantityText(t, line) {
  const { quantity, ownedQuantity, boughtQuantity, isBought } = line;
  if (quantity === 1) {
    return null;
  }
  if (isOwned(line)) {
    return `×${quantity}`;
  }
  return [
    `×${getPurchaseQuantity(line)}`,
    ownedQuantity > 0 && t('shopping.ownedUnits', { count: ownedQuantity }),
    boughtQuantity > 0 && !isBought && t('shopping.boughtUnits', { count: boughtQuantity }),
  ]
    .filter(Boolean)
    .join(' · ');
}
