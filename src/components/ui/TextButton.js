import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, sizes, spacing } from '../../infrastructure/theme';

export function TextButton({ title, label = title, icon, style, ...touchableProps }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={colors.accent} />}
      <Text variant="label" color={colors.accent} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
