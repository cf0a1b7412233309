import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, sizes, spacing } from '../../infrastructure/theme';

export function SectionHeader({ title, caption, action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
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
  title: { flex: 1 },
});
