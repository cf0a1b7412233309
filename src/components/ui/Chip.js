import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../infrastructure/theme';

/** `role` is "radio" in a group with one choice, "checkbox" for a toggle and "button" for an action. */
export function Chip({
  title,
  label = title,
  role = 'checkbox',
  isSelected = false,
  icon,
  trailingIcon,
  ...touchableProps
}) {
  const color = isSelected ? colors.onAccent : colors.textSecondary;

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  title: { flexShrink: 1 },
});
