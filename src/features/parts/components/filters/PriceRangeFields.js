import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../../components/ui/TextField';
import { parseYen } from '../../../../infrastructure/parseNumber';
import { spacing } from '../../../../infrastructure/theme';

const BOUND_NAMES = ['minPriceJpy', 'maxPriceJpy'];
const MAX_TEXT_LENGTH = 12;

function formatBound(priceJpy) {
  return priceJpy === null ? '' : String(priceJpy);
}

function parseRange(texts) {
  return { minPriceJpy: parseYen(texts.minPriceJpy), maxPriceJpy: parseYen(texts.maxPriceJpy) };
}

function getErrorKey(texts, boundName) {
  const range = parseRange(texts);
  if (range[boundName] === null) {
    return texts[boundName].trim() === '' ? null : 'parts.filters.price.errors.notNumber';
  }
  return range[boundName] < (range.minPriceJpy ?? 0) ? 'parts.filters.price.errors.belowMinimum' : null;
}

/** A bound that is empty or not a number is reported as null. */
export function PriceRangeFields({ initialRange, onChange }) {
  const { t } = useTranslation();
  const [initialTexts] = useState({
    minPriceJpy: formatBound(initialRange.minPriceJpy),
    maxPriceJpy: formatBound(initialRange.maxPriceJpy),
  });
  const [texts, setTexts] = useState(initialTexts);

  function changeText(boundName, text) {
    const nextTexts = { ...texts, [boundName]: text };
    setTexts(nextTexts);
    onChange(parseRange(nextTexts));
  }

  return (
    <View style={styles.row}>
      {BOUND_NAMES.map((boundName) => {
        const errorKey = getErrorKey(texts, boundName);
        return (
          <TextField
            key={boundName}
            label={t(`parts.filters.price.${boundName}`)}
            placeholder={t('parts.filters.price.unbounded')}
            prefix="¥"
            inputMode="numeric"
            maxLength={MAX_TEXT_LENGTH}
            defaultValue={initialTexts[boundName]}
            error={errorKey && t(errorKey)}
            onChangeText={(text) => changeText(boundName, text)}
            style={styles.field}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
