import { getRelatedSlots } from '../../../../../redux/compatibility/rules/rules';

/** Returns what the badges in the picker of `slot` refer to, or null if no item shares a rule with it. */
export function getCheckedPartsText(t, items, slot) {
  const relatedSlots = getRelatedSlots(slot);
  const [firstItem, ...otherItems] = items.filter((item) => item.slot !== slot && relatedSlots.includes(item.slot));
  if (!firstItem) {
    return null;
  }
  return otherItems.length === 0
    ? t('parts.picker.checkedAgainstPart', { name: firstItem.part.name })
    : t('parts.picker.checkedAgainstBuild');
}
