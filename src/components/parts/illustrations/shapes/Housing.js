import { Rect } from 'react-native-svg';

/** Draws the outer rectangle of a part in the colors of its `palette`. */
export function Housing({ palette, ...rectProps }) {
  return <Rect fill={palette.panel} stroke={palette.edge} strokeWidth={0.8} {...rectProps} />;
}
