import { memo } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../../infrastructure/theme';

// Each line runs under the die and shows as a pin on two opposite sides.
const PINS_PATH = 'M37.5 14.5v71M50 14.5v71M62.5 14.5v71M14.5 37.5h71M14.5 50h71M14.5 62.5h71';
const LETTER_PATH = 'M40 35v30M61 35L47 50l14 15';

/** Draws a chip whose die carries a K. */
export const Logo = memo(function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={22} fill={colors.input} />
        <Path d={PINS_PATH} stroke={colors.outline} strokeWidth={5} strokeLinecap="round" />
        <Rect x={21} y={21} width={58} height={58} rx={12} fill={colors.accent} />
        <Path
          d={LETTER_PATH}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={7.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
