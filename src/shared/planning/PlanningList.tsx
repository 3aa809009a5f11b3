import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '@/domain/appointments/stops';
import { sizes, spacing } from '@/shared/theme';
import { Text, VirtualList } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';
import { DueHorseRow } from './DueHorseRow';
import { StopRow } from './StopRow';

export type PlanningItem =
  | { type: 'heading'; title: string; detail?: string | null }
  | { type: 'note'; text: string }
  | { type: 'stop'; stop: Stop }
  | { type: 'horse'; horse: DueHorse };

/** Returns a heading and a row for each of `horses`, or nothing when there are none. */
export function createHorseSection(title: string, horses: readonly DueHorse[], detail?: string): PlanningItem[] {
  if (horses.length === 0) return [];
  return [{ type: 'heading', title, detail }, ...horses.map((horse) => ({ type: 'horse' as const, horse }))];
}

function getItemKey(item: PlanningItem): string {
  switch (item.type) {
    case 'heading':
      return item.title;
    case 'note':
      return item.text;
    case 'stop':
      return item.stop.appointment.id;
    case 'horse':
      return item.horse.id;
  }
}

function renderItem({ item }: { item: PlanningItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Text role="heading" variant="section">
            {item.title}
          </Text>
          {!!item.detail && (
            <Text variant="secondary" tone="secondary" isTabular>
              {item.detail}
            </Text>
          )}
        </View>
      );
    case 'note':
      return (
        <Text variant="secondary" tone="secondary" style={styles.note}>
          {item.text}
        </Text>
      );
    case 'stop':
      return <StopRow stop={item.stop} />;
    case 'horse':
      return <DueHorseRow horse={item.horse} />;
  }
}

/** A virtualized list of appointments and due horses under headings. Headings and notes must be unique. */
export function PlanningList({ items }: { items: readonly PlanningItem[] }): ReactElement {
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: 20,
    paddingBottom: spacing.xs,
  },
  note: { paddingVertical: spacing.sm },
});
