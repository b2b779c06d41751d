import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

// Most queries finish within the delay, so the spinner does not flash.
const ENTERING_ANIMATION = FadeIn.delay(250);

export function LoadingState() {
  const { colors } = useTheme();
  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: SPACING.huge },
});
