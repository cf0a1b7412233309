import { Pressable, StyleSheet } from 'react-native';

import { useGuardedPress } from '../../contexts/DoubleTapContext';

const TOGGLE_ROLES = ['checkbox', 'switch'];

/**
 * A Pressable with a role and a pressed state. Without `label`, its text is its accessible name.
 * A double tap acts once, unless the control `isRepeatable`, as a toggle or a stepper is.
 */
export function Touchable({
  as: PressableComponent = Pressable,
  role = 'button',
  label,
  disabled = false,
  isRepeatable = TOGGLE_ROLES.includes(role),
  onPress,
  style,
  ...pressableProps
}) {
  const handlePress = useGuardedPress(onPress, isRepeatable);

  return (
    <PressableComponent
      role={role}
      // gesture-handler's Pressable passes its props straight to a native view, which does not read aria-label.
      accessibilityLabel={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
