import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { THEMES } from '../constants/theme.js';
import { ThemeContext } from '../utils/hooks/useTheme.js';

/** preference is a key of THEME_LABELS. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={[styles.background, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
