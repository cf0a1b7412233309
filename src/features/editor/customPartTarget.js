import { findItem, getChosenQuantity } from '../../../redux/builds/buildItems';
import { getUnitPriceJpy } from '../../../redux/builds/itemPrice';
import { selectBuildItems, selectOtherItems } from '../../../redux/builds/selectors';
import { getUnknownSpecNames } from '../../../redux/compatibility/rules/runRules';
import { selectBuildEvaluation } from '../../../redux/compatibility/selectors';

/**
 * Returns what the custom part form works on, given its route's `params`. The `mode` is 'add', 'paste' (for a line of a
 * pasted list, without a build), 'edit' (a custom part) or 'correct' (a catalog part).
 */
export function getCustomPartTarget(state, params) {
  const { buildId, slot, position, isEditing, otherItemId, initialName, initialPriceJpy } = params;
  const item = findItem(selectBuildItems(state, buildId), { slot, position });

  if (isEditing && item) {
    return {
      mode: item.isCustom ? 'edit' : 'correct',
      editedPart: item.part,
      initialValues: { ...item.part, priceJpy: getUnitPriceJpy(item) },
      quantity: item.quantity,
      neededSpecNames: getUnknownSpecNames(selectBuildEvaluation(state, buildId).skippedFits, slot),
    };
  }
  const otherItem = selectOtherItems(state, buildId).find(({ id }) => id === otherItemId);
  return {
    mode: buildId ? 'add' : 'paste',
    initialValues: { name: initialName, priceJpy: initialPriceJpy },
    quantity: getChosenQuantity(slot, { currentItem: item, otherItem }),
    neededSpecNames: [],
  };
}
