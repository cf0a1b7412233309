import memoize from 'lodash/memoize';

import { orderByFit } from './pickerOrder';
import { COMMON_TOGGLES } from './toggles';
import { createFitClassifier, createSolutionPredicate } from '../../../../redux/compatibility/assessChange';

/** Returns the picker's `toggles` and `reorderParts` for usePartListing. They classify each part at most once. */
export function createPickerRules({ items, otherItems = [], address, currentItem }, solvesProblemCode) {
  const getFit = memoize(createFitClassifier(items, address, otherItems));
  const currentPartId = currentItem?.part.id;

  return {
    toggles: {
      ...(solvesProblemCode && { solutionsOnly: memoize(createSolutionPredicate(items, address, solvesProblemCode)) }),
      compatibleOnly: (part) => getFit(part) !== 'problem',
      ...COMMON_TOGGLES,
    },
    reorderParts: (parts, isBrowsing) => orderByFit(parts, { getFit, currentPartId, isBrowsing }),
  };
}
