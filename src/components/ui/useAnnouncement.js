import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` to screen readers whenever it changes, but not on mount. It replaces `aria-live`, which iOS lacks. */
export function useAnnouncement(text) {
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
