import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../infrastructure/theme';

// How far the second tap may land from the first. It is below the distance between two adjacent controls' centers.
const DOUBLE_TAP_SLOP = 28;

const DoubleTapContext = createContext(() => true);

function isDiscarded(tap, firstTap) {
  const isWithinSlop = Math.abs(tap.x - firstTap.x) < DOUBLE_TAP_SLOP && Math.abs(tap.y - firstTap.y) < DOUBLE_TAP_SLOP;
  return isWithinSlop && !(firstTap.isRepeatable && tap.isRepeatable);
}

/**
 * Discards the second tap of a double tap, whichever control is under the finger by then.
 * A transparent view over the first tap blocks it, also for inputs and the tab bar. `acceptPress` rejects one that
 * was dispatched before that view was mounted, or that follows a tap on a repeatable control, which gets no view.
 */
export function DoubleTapProvider({ children }) {
  const [firstTap, setFirstTap] = useState(null);
  const firstTapRef = useRef(null);

  const acceptPress = useCallback(({ nativeEvent }, isRepeatable) => {
    const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, isRepeatable };
    if (firstTapRef.current && isDiscarded(tap, firstTapRef.current)) {
      return false;
    }
    // A press from a keyboard or a screen reader has no coordinates.
    if (tap.x !== undefined) {
      firstTapRef.current = tap;
      setFirstTap(tap);
    }
    return true;
  }, []);

  // The timeout starts after the render that the press caused, so a slow screen does not use it up.
  useEffect(() => {
    if (!firstTap) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      firstTapRef.current = null;
      setFirstTap(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [firstTap]);

  return (
    <DoubleTapContext value={acceptPress}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        {firstTap && !firstTap.isRepeatable && (
          <View collapsable={false} style={[styles.blocker, { left: firstTap.x, top: firstTap.y }]} />
        )}
      </View>
    </DoubleTapContext>
  );
}

/** Returns `onPress`, called once for a double tap. With `isRepeatable` both taps count. */
export function useGuardedPress(onPress, isRepeatable = false) {
  const acceptPress = useContext(DoubleTapContext);

  return (event) => {
    if (onPress && acceptPress(event, isRepeatable)) {
      onPress(event);
    }
  };
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
