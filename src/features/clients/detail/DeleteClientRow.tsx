import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { formatCount } from '@/shared/format';
import { DeleteRecordRow } from '@/shared/records/DeleteRecordRow';
import { spacing } from '@/shared/theme';

interface DeleteClientRowProps {
  name: string;
  horseCount: number;
  isDeleting: boolean;
  onConfirm(): void;
}

export function DeleteClientRow({ name, horseCount, isDeleting, onConfirm }: DeleteClientRowProps): ReactElement {
  const dependants =
    horseCount === 0 ? 'appointments' : `${formatCount(horseCount, 'horse')}, with every visit, photo and appointment`;
  return (
    <View style={styles.section}>
      <DeleteRecordRow
        label="Delete client"
        question={`Delete ${name}?`}
        message={`This also deletes their ${dependants}. You can restore them for ${TOMBSTONE_RETENTION_DAYS} days.`}
        confirmationText="DELETE"
        isDisabled={isDeleting}
        onConfirm={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
