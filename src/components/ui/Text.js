import { Children } from 'react';
import { Text as NativeText } from 'react-native';

import { colors, fontFamilies, MAX_FONT_SCALE, textVariants } from '../../infrastructure/theme';

const JAPANESE_CHARACTER_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

// The font follows the content, not the language: a Japanese screen shows Latin part names, and the reverse.
function detectScript(children) {
  const hasJapaneseText = Children.toArray(children).some(
    (child) => typeof child === 'string' && JAPANESE_CHARACTER_PATTERN.test(child),
  );
  return hasJapaneseText ? 'japanese' : 'latin';
}

export function Text({ variant = 'body', weight, color = colors.text, style, children, ...textProps }) {
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  const fontFamily = fontFamilies[detectScript(children)][weight ?? variantWeight];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color, fontFamily, fontSize, lineHeight }, style]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}
