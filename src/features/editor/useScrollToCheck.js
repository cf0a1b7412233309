import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// Leaves room for the pinned summary and, below it, the heading or the end of the previous row.
const SCROLL_MARGIN = 96;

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
