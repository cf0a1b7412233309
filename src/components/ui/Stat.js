import { View } from 'react-native';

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
      <Text variant="figure">
        {value ?? UNKNOWN_VALUE_TEXT}
        {value !== null && unit && <Text variant="caption" color={colors.textMuted}>{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
