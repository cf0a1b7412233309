import { useWindowDimensions } from 'react-native';

import { fitFontSize } from '../../../components/ui/fitFontSize';
import { Text } from '../../../components/ui/Text';
import { MAX_COMPACT_FONT_SCALE, textVariants } from '../../../infrastructure/theme';

/** Shows a number on one line, at a font size at which each of `rowTexts` fits in `maxWidth`. */
export function Figure({ text, rowTexts = [text], maxWidth, variant, color }) {
  const { fontScale } = useWindowDimensions();
  const maxFontSize = textVariants[variant].fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const fontSize = Math.min(...rowTexts.map((rowText) => fitFontSize(rowText, { maxWidth, maxFontSize })));
  return (
    <Text variant={variant} weight="bold" color={color} allowFontScaling={false} style={{ fontSize }}>
      {text}
    </Text>
  );
}
