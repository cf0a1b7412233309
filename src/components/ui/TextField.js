import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from './Field';
import { Text } from './Text';
import { useInputFontFamily } from './useInputFontFamily';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, textVariants } from '../../infrastructure/theme';

/** Pass `defaultValue`, not `value`: writing the text back to the input interrupts an IME composition. */
export function TextField({
  ref,
  label,
  hint,
  error,
  prefix,
  suffix,
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const fontFamily = useInputFontFamily();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  // On iOS only focus() applies selectTextOnFocus. The native autoFocus leaves the cursor at the end.
  const isSelectedOnMount = Boolean(autoFocus && inputProps.selectTextOnFocus);
  useEffect(() => {
    if (isSelectedOnMount) {
      inputRef.current.focus();
    }
  }, [isSelectedOnMount]);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        {prefix && <Text color={colors.textMuted}>{prefix}</Text>}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoCorrect={false}
          autoFocus={autoFocus && !isSelectedOnMount}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          selectionColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { fontFamily }]}
          {...inputProps}
        />
        {suffix && <Text color={colors.textMuted}>{suffix}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.fail },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: textVariants.name.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    height: 168,
    paddingVertical: spacing.md,
    fontSize: textVariants.body.fontSize,
    textAlignVertical: 'top',
  },
});
