import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from './src/components/ThemeProvider.js';
import { AppContent } from './src/screens/AppContent.js';
import { ErrorBoundary } from './src/screens/startup/ErrorBoundary.js';
import { StartupScreen } from './src/screens/startup/StartupScreen.js';
import { useStartup } from './src/screens/startup/useStartup.js';
import { RuntimeContext } from './src/utils/hooks/useRuntime.js';

export function App({ services }) {
  const { runtime, error, retryStartup } = useStartup(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary>
              {runtime ? (
                <RuntimeContext value={runtime}>
                  <AppContent />
                </RuntimeContext>
              ) : (
                <StartupScreen error={error} onRetry={retryStartup} />
              )}
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
