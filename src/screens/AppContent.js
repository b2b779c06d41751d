import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { ThemeProvider } from '../components/ThemeProvider.js';
import { ToastHost } from '../components/ToastHost.js';
import { useSetting } from '../utils/hooks/useSetting.js';
import { useTheme } from '../utils/hooks/useTheme.js';
import { ReminderCoordinator } from './calendar/ReminderCoordinator.js';
import { LevelUpBanner } from './progress/LevelUpBanner.js';
import { RootNavigator } from './RootNavigator.js';
import { DamagedDatabaseFrame } from './personalData/DamagedDatabaseFrame.js';

function ThemedNavigation() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootNavigator />
      <ReminderCoordinator />
    </NavigationContainer>
  );
}

/** Everything that needs the runtime: the navigator and the layers above it. */
export function AppContent() {
  return (
    <ThemeProvider preference={useSetting('theme')}>
      <DamagedDatabaseFrame>
        <ThemedNavigation />
      </DamagedDatabaseFrame>
      <ToastHost />
      <LevelUpBanner />
    </ThemeProvider>
  );
}
