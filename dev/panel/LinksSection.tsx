import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { OpenedLink } from '../../test/fakes/links';
import { Row, Section, type SectionProps } from './controls';

const LINK_LABELS: Record<OpenedLink['type'], string> = {
  dialer: 'Phone',
  textMessage: 'Messages',
  email: 'Mail',
  directions: 'Maps',
  url: 'Browser',
  systemSettings: 'System settings',
};

export function LinksSection({ device }: SectionProps): ReactElement | null {
  const latestLink = useStore(device.links.latestLinkStore);
  if (!latestLink) return null;
  const { type, ...details } = latestLink;
  return (
    <Section title="Last app opened">
      <Row label={LINK_LABELS[type]} detail={Object.values(details).filter(Boolean).join('\n')} />
    </Section>
  );
}
