import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme.js';
import { useRuntime } from '../utils/hooks/useRuntime.js';
import { useTheme } from '../utils/hooks/useTheme.js';

const BRIEF_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
// Clears the tab bar and the speech player.
const BOTTOM_OFFSET = 88;
const ENTERING_ANIMATION = FadeInDown.duration(180);

export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useRuntime().toastStore);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.onAction ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timeoutId = setTimeout(() => dismissToast(toast), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (!toast) {
    return null;
  }

  function runToastAction() {
    dismissToast(toast);
    toast.onAction();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + BOTTOM_OFFSET - SPACING.medium }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[
          styles.toast,
          { backgroundColor: colors.textPrimary },
          !toast.onAction && styles.passive,
        ]}
      >
        <Icon
          name={toast.isError ? 'alert-circle' : (toast.icon ?? 'checkmark-circle')}
          size={18}
          color="background"
        />
        <AppText color="background" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onAction && (
          <Touchable label={toast.actionLabel} onPress={runToastAction} style={styles.action}>
            <AppText preset="label" color="background" style={styles.actionLabel}>
              {toast.actionLabel}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.large,
    borderRadius: RADII.sheet,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.small },
  action: { justifyContent: 'center', paddingLeft: SPACING.small },
  actionLabel: { textDecorationLine: 'underline' },
});
