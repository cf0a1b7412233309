import { StyleSheet, View } from 'react-native';

import { spacing } from '../../infrastructure/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A caption with a leading icon of the same color. */
export function NoteLine({ text, icon, color, style }) {
  return (
    <View style={[styles.note, style]}>
      <Icon name={icon} size={13} color={color} style={styles.icon} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: spacing.xxs },
  text: { flex: 1 },
});
