import { getRelatedItems } from '../../../../../redux/compatibility/assessChange';

/** Returns what the badges in the picker of `slot` refer to, or null if no item shares a rule with it. */
export function getCheckedPartsText(t, items, slot) {
  const [firstItem, ...remainingItems] = getRelatedItems(items, slot);
  if (!firstItem) {
    return null;
  }
  return remainingItems.length === 0
    ? t('parts.picker.checkedAgainstPart', { name: firstItem.part.name })
    : t('parts.picker.checkedAgainstBuild');
}
