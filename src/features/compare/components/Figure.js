import sumBy from 'lodash/sumBy';
import { useWindowDimensions } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { MAX_COMPACT_FONT_SCALE, textVariants } from '../../../infrastructure/theme';

// Upper bounds for a formatted number in Barlow Bold.
const COMMA_WIDTH_EM = 0.27;
const GLYPH_WIDTH_EM = 0.63;

function estimateWidthEm(text) {
  return sumBy([...text], (character) => (character === ',' ? COMMA_WIDTH_EM : GLYPH_WIDTH_EM));
}

/** Shows a number on one line, at a font size at which each of `rowTexts` fits in `maxWidth`. */
export function Figure({ text, rowTexts = [text], maxWidth, variant, color }) {
  const { fontScale } = useWindowDimensions();
  const preferredFontSize = textVariants[variant].fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const fontSize = Math.min(preferredFontSize, maxWidth / Math.max(...rowTexts.map(estimateWidthEm)));
  return (
    <Text variant={variant} weight="bold" color={color} allowFontScaling={false} style={{ fontSize }}>
      {text}
    </Text>
  );
}
