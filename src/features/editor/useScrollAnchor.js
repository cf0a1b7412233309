import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Keeps the view that was passed to `anchorView` at its position on the screen through the next change of `items`, so
 * that a warning that appears above a stepper does not move it from under the finger.
 * `recordScrollOffset` must receive every scroll offset.
 */
export function useScrollAnchor({ scrollViewRef, contentRef, items }) {
  const scrollOffsetRef = useRef(0);
  const anchorRef = useRef(null);

  const recordScrollOffset = useCallback((scrollOffset) => {
    scrollOffsetRef.current = scrollOffset;
  }, []);

  const anchorView = useCallback(
    (view) => {
      view.measureLayout(contentRef.current, (left, top) => {
        anchorRef.current = { view, top, scrollOffset: scrollOffsetRef.current };
      });
    },
    [contentRef],
  );

  useLayoutEffect(() => {
    const anchor = anchorRef.current;
    anchorRef.current = null;
    // A touch that scrolled the editor was not a tap.
    if (anchor?.scrollOffset !== scrollOffsetRef.current) {
      return;
    }
    anchor.view.measureLayout(contentRef.current, (left, top) => {
      if (top !== anchor.top) {
        scrollViewRef.current.scrollTo({ y: Math.max(anchor.scrollOffset + top - anchor.top, 0), animated: false });
      }
    });
  }, [contentRef, items, scrollViewRef]);

  return { anchorView, recordScrollOffset };
}
