import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role and a pressed state. Without `label`, its text is its accessible name. */
export function Touchable({
  as: PressableComponent = Pressable,
  role = 'button',
  label,
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <PressableComponent
      role={role}
      // gesture-handler's Pressable passes its props straight to a native view, which does not read aria-label.
      accessibilityLabel={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
