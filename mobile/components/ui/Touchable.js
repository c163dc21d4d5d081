import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed: it has a role, and shows the press. */
export default function Touchable({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
