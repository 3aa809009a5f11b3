import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { DeleteRecordRow } from '@/shared/records/DeleteRecordRow';
import { spacing } from '@/shared/theme';

export function DeleteHorseRow({ name, onConfirm }: { name: string; onConfirm(): void }): ReactElement {
  return (
    <View style={styles.section}>
      <DeleteRecordRow
        label="Delete horse"
        question={`Delete ${name}?`}
        message={`This also deletes every visit and photo. You can restore them for ${TOMBSTONE_RETENTION_DAYS} days. To keep the history, archive the horse instead.`}
        onConfirm={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
