import without from 'lodash/without';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { findItem, getChosenQuantity } from '../../../../redux/builds/buildItems';
import { selectBuildItems, selectOtherItems } from '../../../../redux/builds/selectors';
import { createChangeAssessor } from '../../../../redux/compatibility/assessChange';

/**
 * Describes where a picked part would go: the build's `items` and `otherItems`, the `address` with the quantity that
 * the part gets, the `currentItem` there, and `assess(part)`. `otherItemId` names an unchecked line that the part takes
 * over.
 */
export function usePickTarget({ buildId, slot, position, otherItemId }) {
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const otherItems = useSelector((state) => selectOtherItems(state, buildId));

  return useMemo(() => {
    const currentItem = findItem(items, { slot, position });
    const otherItem = otherItems.find(({ id }) => id === otherItemId);
    const address = { slot, position, quantity: getChosenQuantity(slot, { currentItem, otherItem }) };
    const remainingOtherItems = without(otherItems, otherItem);
    const assess = createChangeAssessor(items, address, remainingOtherItems);
    return { items, otherItems: remainingOtherItems, address, currentItem, otherItem, assess };
  }, [items, otherItems, slot, position, otherItemId]);
}
