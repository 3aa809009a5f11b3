import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestJson } from '../api-client';
import { Row, type SectionProps } from './controls';
import { OutboxSection } from './OutboxSection';

const MODE_PATH = '/dev/texts/mode';
const MODE_LABELS = {
  deliver: 'Delivers',
  refuse: 'Refuses',
  fail_later: 'Accepts, then fails',
  timeout: 'Times out',
  unconfigured: 'Not configured',
};

interface RecordedText {
  to: string;
  text: string;
  finalState: 'delivered' | 'failed';
}

function describeText({ to, text, finalState }: RecordedText): { label: string; detail: string } {
  return { label: finalState === 'failed' ? `${to} (failed)` : to, detail: text };
}

export function TextsSection({ device }: SectionProps): ReactElement {
  const { apiUrl } = device.network;
  const modeQuery = useQuery({
    queryKey: [MODE_PATH],
    queryFn: () => requestJson<{ mode: string }>({ apiUrl }, 'GET', MODE_PATH),
  });
  const { mutate: setMode } = useMutation({
    mutationFn: (mode: string) => requestJson({ apiUrl }, 'PUT', MODE_PATH, { mode }),
    onSettled: () => modeQuery.refetch(),
  });

  return (
    <OutboxSection title="Texts" apiUrl={apiUrl} path="/dev/texts" describeMessage={describeText}>
      <Row label="Gateway">
        <select
          aria-label="Gateway"
          value={modeQuery.data?.mode ?? 'deliver'}
          onChange={(event) => setMode(event.target.value)}
        >
          {Object.entries(MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </Row>
    </OutboxSection>
  );
}
