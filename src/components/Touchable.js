import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../constants/theme.js';

/** The base of every control: it has a label, a minimum size, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  if (!label) {
    throw new TypeError(`Touchable label must be a non-empty string, received ${label}`);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
