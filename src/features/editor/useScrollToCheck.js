import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// Leaves the heading or the end of the previous row visible above the check.
const SCROLL_MARGIN = 52;

/** Attach `scrollViewRef` to the scroll view and `contentRef` to its only child, and register each check's row. */
export function useScrollToCheck() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const rowsRef = useRef({});

  const registerCheckRow = useCallback((checkName, row) => {
    rowsRef.current[checkName] = row;
  }, []);

  const scrollToCheck = useCallback(
    (checkName) => {
      rowsRef.current[checkName].measureLayout(contentRef.current, (left, top) => {
        scrollViewRef.current.scrollTo({ y: top - SCROLL_MARGIN, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  return { scrollViewRef, contentRef, registerCheckRow, scrollToCheck };
}
