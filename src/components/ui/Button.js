import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, getTint, radii, sizes, spacing } from '../../infrastructure/theme';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.control, color: colors.text },
  tinted: { backgroundColor: getTint(colors.accent), color: colors.accent },
  destructive: { backgroundColor: getTint(colors.fail), color: colors.fail },
};

export function Button({
  title,
  label = title,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={19} color={color} />}
      <Text variant={isCompact ? 'label' : 'name'} weight="bold" color={color} style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  title: { flexShrink: 1, textAlign: 'center' },
});
