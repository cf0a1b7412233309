import memoize from 'lodash/memoize';
import { useMemo } from 'react';

import { usePartListing } from './usePartListing';
import { createFitClassifier, createSolutionPredicate } from '../../../../redux/compatibility/assessChange';
import { orderByFit } from '../listing/pickerOrder';
import { COMMON_TOGGLES } from '../listing/toggles';

function createPickerRules({ items, address, currentItem }, solvesProblemCode) {
  const getFit = memoize(createFitClassifier(items, address));
  const currentPartId = currentItem?.part.id;

  return {
    toggles: {
      ...(solvesProblemCode && { solutionsOnly: memoize(createSolutionPredicate(items, address, solvesProblemCode)) }),
      compatibleOnly: (part) => getFit(part) !== 'problem',
      ...COMMON_TOGGLES,
    },
    orderBestMatches: (parts, hasQuery) => orderByFit(parts, { getFit, currentPartId, hasQuery }),
  };
}

/** The listing of the parts for the result of `usePickTarget`. The second argument is the route's parameters. */
export function usePickerListing(target, { slot, initialQuery, isCompatibleOnly, solvesProblemCode }) {
  const pickerRules = useMemo(() => createPickerRules(target, solvesProblemCode), [target, solvesProblemCode]);
  const initialToggleNames = [solvesProblemCode && 'solutionsOnly', isCompatibleOnly && 'compatibleOnly'];

  return usePartListing({
    ...pickerRules,
    lockedCategory: slot,
    initialQuery,
    initialToggleNames: initialToggleNames.filter(Boolean),
  });
}
