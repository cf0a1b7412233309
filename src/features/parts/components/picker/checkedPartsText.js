import { FITS } from '../../../../../redux/compatibility/advisories/fits';
import { CHECKS } from '../../../../../redux/compatibility/checks/checks';

const RULE_SLOT_LISTS = [...Object.values(CHECKS).map((check) => check.inputSlots), ...FITS.map((fit) => fit.slots)];

/** Returns what the badges in the picker of `slot` refer to, or null if no item shares a rule with it. */
export function getCheckedPartsText(t, items, slot) {
  const relatedSlots = RULE_SLOT_LISTS.filter((slots) => slots.includes(slot)).flat();
  const [firstItem, ...otherItems] = items.filter((item) => item.slot !== slot && relatedSlots.includes(item.slot));
  if (!firstItem) {
    return null;
  }
  return otherItems.length === 0
    ? t('parts.picker.checkedAgainstPart', { name: firstItem.part.name })
    : t('parts.picker.checkedAgainstBuild');
}
