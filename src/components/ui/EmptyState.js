import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing } from '../../infrastructure/theme';

/** Shows either `illustration` or `icon`. `children` are the buttons that lead on. */
export function EmptyState({ illustration, icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration ?? (
          <View style={styles.iconTile}>
            <Icon name={icon} size={34} color={colors.textMuted} />
          </View>
        )}
      </View>
      <Text role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color={colors.textSecondary} style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 6, padding: spacing.lg },
  picture: { alignItems: 'center', marginBottom: spacing.lg },
  iconTile: { padding: 20, borderRadius: radii.sheet, backgroundColor: colors.input },
  text: { textAlign: 'center' },
  actions: { gap: 10, marginTop: spacing.lg },
});
