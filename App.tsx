import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Metrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastHost} from './src/components/ToastHost';
import {BooksProvider} from './src/context/BooksProvider';
import {BusinessProvider} from './src/context/BusinessProvider';
import {OverlayProvider} from './src/context/OverlayContext';
import {PlatformContext} from './src/context/PlatformContext';
import {QueryProvider} from './src/context/QueryProvider';
import {ThemeProvider} from './src/context/ThemeContext';
import {AppNavigator} from './src/navigation';
import type {DevicePlatform} from './src/platform';
import {AppLockGate} from './src/screens/appLock/AppLockGate';

interface AppProps {
  platform: DevicePlatform;
  /** The window's safe area at start-up, which lets the first frame render without measuring. */
  initialMetrics?: Metrics | null;
}

export function App({platform, initialMetrics}: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <QueryProvider>
              <ThemeProvider>
                <BooksProvider>
                  <ErrorBoundary>
                    <BusinessProvider>
                      <AppLockGate>
                        {isLocked => (
                          <OverlayProvider isSuspended={isLocked}>
                            <AppNavigator />
                          </OverlayProvider>
                        )}
                      </AppLockGate>
                    </BusinessProvider>
                  </ErrorBoundary>
                </BooksProvider>
                <ToastHost />
              </ThemeProvider>
            </QueryProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
