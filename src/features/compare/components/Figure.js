import { useWindowDimensions } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { MAX_COMPACT_FONT_SCALE, textVariants } from '../../../infrastructure/theme';

// The widest average in Barlow Bold of a number with a yen sign or thousands separators.
const GLYPH_WIDTH_EM = 0.56;

/** Shows a number on one line, in a font small enough for `characterCount` characters to fit in `maxWidth`. */
export function Figure({ text, characterCount = text.length, maxWidth, variant, color }) {
  const { fontScale } = useWindowDimensions();
  const preferredFontSize = textVariants[variant].fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const fontSize = Math.min(preferredFontSize, maxWidth / (characterCount * GLYPH_WIDTH_EM));
  return (
    <Text variant={variant} weight="bold" color={color} allowFontScaling={false} style={{ fontSize }}>
      {text}
    </Text>
  );
}
