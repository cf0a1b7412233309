import { isOwned } from '../../../../redux/builds/itemPrice';
import { getLineName } from '../../../../redux/builds/lineIdentity';
import { getOwnedContext } from '../../../components/builds/ownedContext';

// A line is a part's item or an other item. Its name is concatenated, because i18next would interpret `{{` in it.

const TRAILING_QUANTITY_PATTERN = /[×x*]\s*\d+$/i;

export function getLabel(t, line) {
  const category = line.slot ?? line.uncheckedCategory;
  return t(category ? `common.shortCategories.${category}` : 'share.other');
}

export function getLabelPrefix(t, line) {
  return t('share.text.labelPrefix', { label: getLabel(t, line) });
}

export function getNameWithMaker(line) {
  return [line.part?.maker, getLineName(line)].filter(Boolean).join(' ');
}

export function getDiscontinuedSuffix(t, line) {
  return line.isDiscontinued ? t('share.text.discontinuedSuffix') : '';
}

export function getUncheckedSuffix(t, line) {
  return line.uncheckedCategory ? t('share.text.uncheckedSuffix') : '';
}

/** An other item named "Fan ×3" gets " ×1", so that its name is not read as its quantity. */
export function getQuantitySuffix(line) {
  const isAmbiguous = !line.part && TRAILING_QUANTITY_PATTERN.test(line.name);
  return line.quantity > 1 || isAmbiguous ? ` ×${line.quantity}` : '';
}

export function getOwnedSuffix(t, line) {
  if (isOwned(line)) {
    return t('share.text.ownedSuffix', { context: getOwnedContext(t, line) });
  }
  return line.ownedQuantity > 0 ? t('share.text.partlyOwnedSuffix', { count: line.ownedQuantity }) : '';
}
