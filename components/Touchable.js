import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout';

/** The base of everything tappable: a role, a minimum touch size, and pressed and disabled styles. */
export default function Touchable({ role = 'button', disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
