import { Text } from 'react-native-svg';

import { fontFamilies } from '../../../../infrastructure/theme';

const AVERAGE_GLYPH_WIDTH_EM = 0.62;

/** Draws `text` centered on `x`, smaller than `fontSize` where it would exceed `maxWidth`. */
export function Label({ text, x, y, fontSize, maxWidth, fill }) {
  const fittingFontSize = Math.min(fontSize, maxWidth / (text.length * AVERAGE_GLYPH_WIDTH_EM));
  return (
    <Text x={x} y={y} fill={fill} fontFamily={fontFamilies.latin.bold} fontSize={fittingFontSize} textAnchor="middle">
      {text}
    </Text>
  );
}
