import { useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

const ENTERING_ANIMATION = FadeInDown.duration(200);

/** Covers the screen with a scrim. Tapping the scrim or Android's back button calls onClose. */
export function Overlay({ justifyContent, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { justifyContent, paddingTop: insets.top + SPACING.section }]}
      >
        <Animated.View
          entering={ENTERING_ANIMATION}
          onAccessibilityEscape={onClose}
          style={styles.panel}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
