import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DeviceContext } from '@/queries/device-context';
import { createFormatter, FormatterContext } from '@/shared/format';
import { ToastHost } from '@/shared/ui';
import { createFakeDevice } from '../fakes/device';

export function renderPrimitive(element: ReactElement) {
  const device = createFakeDevice();
  const formatter = createFormatter({ timeZone: 'Europe/London', regionCode: 'GB', today: '2027-01-12' });
  const Providers = ({ children }: { children: ReactNode }) => (
    <DeviceContext value={device}>
      <FormatterContext value={formatter}>
        {children}
        <ToastHost />
      </FormatterContext>
    </DeviceContext>
  );
  render(element, { wrapper: Providers });
  return device;
}
