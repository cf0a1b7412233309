import { memo } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import logo from '../../../assets/icons/logo.json';
import { colors } from '../../infrastructure/theme';

/** Draws a chip whose die carries a K. */
export const Logo = memo(function Logo({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect {...logo.tile} fill={colors.input} />
        <Path {...logo.pins} stroke={colors.outline} />
        <Rect {...logo.die} fill={colors.accent} />
        <Path {...logo.letter} stroke={colors.onAccent} />
      </Svg>
    </View>
  );
});
