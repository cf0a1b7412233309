import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { colors, spacing } from '../../infrastructure/theme';

/** Puts a label above a form control, and its error or hint below it. */
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color={colors.textSecondary}>
        {label}
      </Text>
      {children}
      {error && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color={colors.fail} style={styles.errorIcon} />
          <Text role="alert" variant="detail" color={colors.fail} style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!error && hint && (
        <Text variant="detail" color={colors.textMuted}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: spacing.xxs },
  errorText: { flex: 1 },
});
