import { useMemo } from 'react';

import { usePartListing } from './usePartListing';
import { createPickerRules } from '../listing/pickerRules';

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
