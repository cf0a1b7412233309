import { useEffect } from 'react';
import { createAnimatedComponent, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { colors } from '../../../infrastructure/theme';

const BAR_HEIGHT = 8;
const GROW_DURATION_MS = 400;
const AnimatedRect = createAnimatedComponent(Rect);

export function MetricBar({ fraction, width, color }) {
  const barWidth = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ width: barWidth.get() }));

  useEffect(() => {
    barWidth.set(withTiming(fraction * width, { duration: GROW_DURATION_MS }));
  }, [barWidth, fraction, width]);

  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Rect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.control} />
      <AnimatedRect animatedProps={animatedProps} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
    </Svg>
  );
}
