import { Text } from 'react-native-svg';

import { fontFamilies } from '../../../../infrastructure/theme';
import { fitFontSize } from '../../../ui/fitFontSize';

/** Draws `text` centered on `x`, smaller than `fontSize` where it would exceed `maxWidth`. */
export function Label({ text, x, y, fontSize, maxWidth, fill }) {
  const fittingFontSize = fitFontSize(text, { maxWidth, maxFontSize: fontSize });
  return (
    <Text x={x} y={y} fill={fill} fontFamily={fontFamilies.latin.bold} fontSize={fittingFontSize} textAnchor="middle">
      {text}
    </Text>
  );
}
