import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { ThemeProvider } from '../components/ThemeProvider.js';
import { ToastHost } from '../components/ToastHost.js';
import { ReminderCoordinator } from './calendar/ReminderCoordinator.js';
import { CorruptDatabaseFrame } from './personalData/CorruptDatabaseFrame.js';
import { LevelUpBanner } from './progress/LevelUpBanner.js';
import { RootNavigator } from './RootNavigator.js';
import { useKeepAwake } from '../utils/hooks/useKeepAwake.js';
import { useSetting } from '../utils/hooks/useSetting.js';
import { useSpeechState } from '../utils/hooks/useSpeech.js';
import { useTheme } from '../utils/hooks/useTheme.js';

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

// iOS suspends the app, and its voice, when the screen locks itself.
function SpeechWakeLock() {
  useKeepAwake(useSpeechState((state) => state.status === 'playing'));
  return null;
}

/** Everything that needs the runtime: the navigator and the layers above it. */
export function AppContent() {
  return (
    <ThemeProvider preference={useSetting('theme')}>
      <CorruptDatabaseFrame>
        <ThemedNavigation />
      </CorruptDatabaseFrame>
      <SpeechWakeLock />
      <ToastHost />
      <LevelUpBanner />
    </ThemeProvider>
  );
}
