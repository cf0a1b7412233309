import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { UNKNOWN_VALUE_TEXT } from '../../infrastructure/formatters';
import { colors } from '../../infrastructure/theme';

/** A figure below its title. A null `value` shows as a dash. */
export function Stat({ title, value, unit }) {
  return (
    <View accessible>
      <Text variant="caption" color={colors.textMuted}>
        {title}
      </Text>
      <Text variant="figure" style={styles.value}>
        {value ?? UNKNOWN_VALUE_TEXT}
        {value !== null && unit && <Text variant="caption" color={colors.textMuted}>{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The line height of Japanese text, so that a date and a number side by side share their baseline.
  value: { lineHeight: 28, marginVertical: -2 },
});
