import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, sizes, spacing } from '../../infrastructure/theme';

export function SectionHeader({ title, subtitle, caption, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color={colors.textMuted}>
            {subtitle}
          </Text>
        )}
      </View>
      {caption && (
        <Text variant="caption" color={colors.textMuted}>
          {caption}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
});
