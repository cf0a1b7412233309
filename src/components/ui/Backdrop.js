import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useGuardedPress } from '../../contexts/DoubleTapContext';
import { colors, MOTION_DURATION_MS } from '../../infrastructure/theme';

const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(MOTION_DURATION_MS);

/** Hidden from screen readers: every sheet and dialog has its own button to close it. */
export function Backdrop({ onPress }) {
  const handlePress = useGuardedPress(onPress);

  return (
    <Animated.View
      aria-hidden
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={StyleSheet.absoluteFill}
    >
      <Pressable tabIndex={-1} onPress={handlePress} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
