import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../infrastructure/theme';

export function ChipRow({ style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
