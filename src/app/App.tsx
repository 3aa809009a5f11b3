import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '@/platform/device';
import { DeviceContext } from '@/queries/device-context';
import { ThemeProvider } from '@/shared/theme';
import { CrashScreen } from './CrashScreen';
import { SessionRoot } from './SessionRoot';

export function App({ device }: { device: Device }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <ThemeProvider appearance="system">
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <SessionRoot />
              </ErrorBoundary>
            </ThemeProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
