import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { RichText } from '../../../components/ui/RichText';
import { colors, radii, spacing } from '../../../infrastructure/theme';

export function Note({ icon, text, style }) {
  return (
    <View style={[styles.note, style]}>
      <Icon name={icon} size={18} color={colors.accent} />
      <RichText variant="detail" style={styles.text}>
        {text}
      </RichText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
