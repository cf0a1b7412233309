import isString from 'lodash/isString';
import { Children, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { FontScalingContext } from '../../contexts/FontScalingContext';
import { colors, detectScript, fontFamilies, MAX_FONT_SCALE, textVariants } from '../../infrastructure/theme';

// Zen Kaku Gothic New is 1.448 em high. In a lower line iOS draws it above the center.
const MIN_LINE_HEIGHTS_EM = { latin: 1, japanese: 1.45 };

/** The font follows the content, not the language: a Japanese screen shows Latin part names, and the reverse. */
export function Text({ variant = 'body', weight, color = colors.text, style, children, ...textProps }) {
  const isFontScaled = useContext(FontScalingContext);
  const { fontSize, lineHeight: variantLineHeight, weight: variantWeight } = textVariants[variant];
  const script = detectScript(Children.toArray(children).filter(isString).join(''));
  const fontFamily = fontFamilies[script][weight ?? variantWeight];
  const lineHeight = Math.max(variantLineHeight, Math.ceil(fontSize * MIN_LINE_HEIGHTS_EM[script]));

  return (
    <NativeText
      allowFontScaling={isFontScaled}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color, fontFamily, fontSize, lineHeight }, style]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}
