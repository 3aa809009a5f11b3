import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Camera from 'lucide-react-native/icons/camera';
import type { Device } from '@/platform/device';
import { DeviceContext } from '@/queries/device-context';
import { createFormatter, FormatterContext } from '@/shared/format';
import { ThemeProvider, type Appearance } from '@/shared/theme';
import { FloatingButton, Screen, SegmentedControl, TabHeader, toaster, ToastHost } from '@/shared/ui';
import { ContentSamples } from './ContentSamples';
import { ControlSamples } from './ControlSamples';
import { OverlaySamples } from './OverlaySamples';

const formatter = createFormatter({ timeZone: 'Europe/London', regionCode: 'GB', today: '2027-01-12' });

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** Shows every primitive in `src/shared/ui`. */
export function Gallery({ device }: { device: Device }): ReactElement {
  const [appearance, setAppearance] = useState<Appearance>('system');
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <FormatterContext value={formatter}>
              <ThemeProvider appearance={appearance}>
                <Screen header={<TabHeader overline="Pritchel" title="Gallery" />}>
                  <SegmentedControl label="Theme" options={APPEARANCES} value={appearance} onChange={setAppearance} />
                  <OverlaySamples />
                  <ControlSamples />
                  <ContentSamples />
                </Screen>
                <FloatingButton
                  label="Quick capture"
                  icon={Camera}
                  onPress={() => toaster.show({ message: 'Photo saved' })}
                />
                <ToastHost />
              </ThemeProvider>
            </FormatterContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
