import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Row, type SectionProps } from './controls';
import { OutboxSection } from './OutboxSection';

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
  const textsUrl = `${device.network.apiUrl}/dev/texts`;
  const modeUrl = `${textsUrl}/mode`;
  const modeQuery = useQuery({
    queryKey: [modeUrl],
    queryFn: async (): Promise<{ mode: string }> => (await fetch(modeUrl)).json(),
  });
  const { mutate: setMode } = useMutation({
    mutationFn: (mode: string) =>
      fetch(modeUrl, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ mode }),
      }),
    onSettled: () => modeQuery.refetch(),
  });

  return (
    <OutboxSection title="Texts" url={textsUrl} describeMessage={describeText}>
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
