import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

// Reserves space for a field's error message between the field and the keyboard.
const KEYBOARD_CLEARANCE = 56;

/** The padding of scrolling content. With hasBottomBar, the bar below it has the bottom inset. */
export function useContentPadding({ hasBottomBar = false } = {}) {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.section + (hasBottomBar ? 0 : insets.bottom),
  };
}

/** The scrolling body of a screen. With hasInputs it keeps the focused field above the keyboard. */
export function ScreenScrollView({ hasBottomBar, hasInputs, contentStyle, ...scrollViewProps }) {
  const contentPadding = useContentPadding({ hasBottomBar });
  const props = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, contentPadding, contentStyle],
    ...scrollViewProps,
  };
  return hasInputs ? (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />
  ) : (
    <ScrollView {...props} />
  );
}

/**
 * The frame of every screen: background, safe area and header. Its child is a ScreenScrollView, a list
 * or a state. backdrop is artwork behind both the header and the child.
 */
export function Screen({ title, isTab, actions, backdrop, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {backdrop && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
          {backdrop}
        </View>
      )}
      <View style={[styles.column, { paddingTop: insets.top }]}>
        <ScreenHeader title={title} isTab={isTab} actions={actions} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { pointerEvents: 'none' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.medium },
});
