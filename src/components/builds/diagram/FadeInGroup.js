import { useEffect, useState } from 'react';
import { createAnimatedComponent, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { G } from 'react-native-svg';

const FADE_DURATION_MS = 450;
const AnimatedGroup = createAnimatedComponent(G);

/** Fades `children` in if `isEnabled` is true when the group mounts. */
export function FadeInGroup({ isEnabled, children }) {
  const [wasEnabledOnMount] = useState(isEnabled);
  return wasEnabledOnMount ? <FadingGroup>{children}</FadingGroup> : children;
}

function FadingGroup({ children }) {
  const opacity = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // withTiming jumps to the target value when the system's reduced motion setting is on.
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>;
}
