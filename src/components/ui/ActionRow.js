import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, spacing } from '../../infrastructure/theme';

/** A row of a menu or of a settings card. */
export function ActionRow({ icon, title, description, trailing, isDestructive = false, ...touchableProps }) {
  return (
    <Touchable label={title} accessibilityHint={description} style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? colors.fail : colors.textMuted} />}
      <View style={styles.texts}>
        <Text variant="name" weight="medium" color={isDestructive ? colors.fail : colors.text}>
          {title}
        </Text>
        {description && (
          <Text variant="caption" color={colors.textMuted}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
