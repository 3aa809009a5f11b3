import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@/shared/format';
import { describeSubject } from '@/shared/records/describe-subject';
import { spacing } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';
import type { RecordSubject } from '@/storage/sync-reports/record-subjects';

interface ChangeCardProps {
  subject: RecordSubject;
  children: ReactNode;
}

/** A card about one record that needs the farrier's decision. */
export function ChangeCard({ subject, children }: ChangeCardProps): ReactElement {
  const { title, detail } = describeSubject(subject, useFormatter());
  return (
    <Card aria-label={title} style={styles.card}>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" tone="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, marginBottom: spacing.sm } });
