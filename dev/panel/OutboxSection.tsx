import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { requestJson } from '../api-client';
import { Row, Section } from './controls';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 4;

interface OutboxSectionProps<Message> {
  title: string;
  apiUrl: string;
  /** A development route that returns every recorded message, oldest first. */
  path: string;
  describeMessage(message: Message): { label: string; detail: string };
  /** Controls above the messages. */
  children?: ReactNode;
}

/** Lists the latest messages that one of the server's fake senders recorded. */
export function OutboxSection<Message>({
  title,
  apiUrl,
  path,
  describeMessage,
  children,
}: OutboxSectionProps<Message>): ReactElement {
  const { data: messages = [], isError } = useQuery({
    queryKey: [path],
    queryFn: () => requestJson<Message[]>({ apiUrl }, 'GET', path),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });

  return (
    <Section title={title}>
      {children}
      {messages.length === 0 && <Row detail={isError ? 'The API is not answering.' : 'None yet.'} />}
      {messages
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()
        .map((message, messageIndex) => (
          <Row key={messageIndex} {...describeMessage(message)} />
        ))}
    </Section>
  );
}
