import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { IconButton } from '../../../../components/ui/IconButton';
import { useInputFontFamily } from '../../../../components/ui/useInputFontFamily';
import { useIsNarrowLayout } from '../../../../components/ui/useIsNarrowLayout';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../../../infrastructure/theme';

const DEBOUNCE_MS = 200;
const MAX_QUERY_LENGTH = 120;

/** The input is uncontrolled and reads `query` only on mount: writing its text back would interrupt an IME composition. */
export function SearchField({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const fontFamily = useInputFontFamily();
  const isNarrowLayout = useIsNarrowLayout();
  const inputRef = useRef(null);
  const [initialText] = useState(query);
  const [hasText, setHasText] = useState(query !== '');
  const reportQuery = useMemo(() => debounce(onChangeQuery, DEBOUNCE_MS), [onChangeQuery]);

  useEffect(() => reportQuery.cancel, [reportQuery]);

  function changeText(text) {
    setHasText(text !== '');
    reportQuery(text);
  }

  function clearText() {
    inputRef.current.clear();
    changeText('');
    reportQuery.flush();
  }

  function renderClearButton() {
    return (
      hasText && (
        <IconButton
          icon="close-circle"
          label={t('parts.search.clear')}
          size={18}
          color={colors.textMuted}
          onPress={clearText}
        />
      )
    );
  }

  return (
    <Searchbar
      role="searchbox"
      aria-label={t('parts.search.label')}
      searchAccessibilityLabel={t('parts.search.focus')}
      placeholder={t(isNarrowLayout ? 'parts.search.label' : 'parts.search.placeholder')}
      placeholderTextColor={colors.textMuted}
      iconColor={colors.textMuted}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      defaultValue={initialText}
      ref={inputRef}
      right={renderClearButton}
      onChangeText={changeText}
      onIconPress={() => inputRef.current.focus()}
      onSubmitEditing={() => reportQuery.flush()}
      style={styles.field}
      inputStyle={[styles.input, { fontFamily }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: radii.control, backgroundColor: colors.input },
  input: {
    minHeight: sizes.control,
    marginLeft: -spacing.sm,
    paddingVertical: 0,
    letterSpacing: 0,
    color: colors.text,
  },
});
