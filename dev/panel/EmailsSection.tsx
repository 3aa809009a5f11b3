import type { ReactElement } from 'react';
import type { RecordedEmail } from '../api-client';
import type { SectionProps } from './controls';
import { OutboxSection } from './OutboxSection';

export function EmailsSection({ device }: SectionProps): ReactElement {
  return (
    <OutboxSection<RecordedEmail>
      title="Emails sent"
      apiUrl={device.network.apiUrl}
      path="/dev/emails"
      describeMessage={(email) => ({ label: email.subject, detail: `To ${email.to}\n${email.text.trim()}` })}
    />
  );
}
