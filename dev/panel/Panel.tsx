import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AlertsSection } from './AlertsSection';
import { CameraSection } from './CameraSection';
import type { SectionProps } from './controls';
import { DeviceSection } from './DeviceSection';
import { EmailsSection } from './EmailsSection';
import { LinksSection } from './LinksSection';
import { LoginsSection } from './LoginsSection';
import { ShareSection } from './ShareSection';
import { StoreSection } from './StoreSection';
import { TextsSection } from './TextsSection';

// The panel stays online while the simulated phone is in airplane mode.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

export function Panel(props: SectionProps): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <h1>Pritchel preview</h1>
      <DeviceSection {...props} />
      <LoginsSection {...props} />
      <TextsSection {...props} />
      <EmailsSection {...props} />
      <CameraSection {...props} />
      <StoreSection {...props} />
      <LinksSection {...props} />
      <ShareSection {...props} />
      <AlertsSection {...props} />
    </QueryClientProvider>
  );
}
