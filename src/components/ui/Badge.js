import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { getTint, radii, spacing } from '../../infrastructure/theme';

export function Badge({ text, icon, color, isSmall = false, style }) {
  return (
    <View style={[styles.badge, isSmall && styles.small, { backgroundColor: getTint(color) }, style]}>
      {icon && <Icon name={icon} size={isSmall ? 12 : 14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  small: { paddingHorizontal: 6, paddingVertical: spacing.xxs },
  text: { flexShrink: 1 },
});
