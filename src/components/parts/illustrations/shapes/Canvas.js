import { View } from 'react-native';
import { Svg } from 'react-native-svg';

/** Scales a drawing to `width`. Screen readers skip it unless it has an `accessibilityLabel`. */
export function Canvas({ viewBoxWidth, viewBoxHeight, width, accessibilityLabel, children }) {
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps}>
      <Svg
        width={width}
        height={(width * viewBoxHeight) / viewBoxWidth}
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
      >
        {children}
      </Svg>
    </View>
  );
}
