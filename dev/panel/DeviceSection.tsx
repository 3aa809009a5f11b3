import { useSyncExternalStore, type ReactElement } from 'react';
import { DEFAULT_DEVICE_NAME } from '../stand-ins/device-storage';
import { fontScaleStore, setFontScale } from '../stand-ins/font-scale';
import { Row, Section, SwitchRow, type SectionProps } from './controls';

export function DeviceSection({ device: { connectivity }, deviceName }: SectionProps): ReactElement {
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const fontScale = useSyncExternalStore(fontScaleStore.subscribe, fontScaleStore.getState);
  const otherDeviceName = deviceName === DEFAULT_DEVICE_NAME ? 'second' : DEFAULT_DEVICE_NAME;
  return (
    <Section title={`This device: ${deviceName}`}>
      <SwitchRow label="Airplane mode" isOn={!isOnline} onChange={(isOn) => connectivity.setOnline(!isOn)} />
      <SwitchRow label="200% text" isOn={fontScale === 2} onChange={(isOn) => setFontScale(isOn ? 2 : 1)} />
      <Row detail="Each device has its own storage.">
        <a href={`/?device=${otherDeviceName}`} target="_blank">
          Open {otherDeviceName} device
        </a>
      </Row>
    </Section>
  );
}
