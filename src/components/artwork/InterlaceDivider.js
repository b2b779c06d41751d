import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const RULES_PATH = 'M0 8H46M114 8H160';
const INTERLACE_PATH = 'M52 8q7 -10 14 0t14 0t14 0t14 0M52 8q7 10 14 0t14 0t14 0t14 0';

export function InterlaceDivider() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width={160} height={16}>
        <Path d={RULES_PATH} stroke={colors.accent} strokeOpacity={0.45} />
        <Path d={INTERLACE_PATH} fill="none" stroke={colors.accent} strokeWidth={1.3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { alignSelf: 'center', marginVertical: SPACING.tiny },
});
