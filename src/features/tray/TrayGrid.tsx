import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupIntoBursts } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { useFormatter } from '@/shared/format';
import { sizes, spacing } from '@/shared/theme';
import { Button, Text, VirtualList } from '@/shared/ui';
import { TrayTile } from './TrayTile';
import { TILE_GAP, useGridLayout } from './use-grid-layout';

interface TrayRow {
  kind: 'header' | 'tiles';
  /** The whole burst for a header, or one row of it. */
  photos: Photo[];
}

interface TrayGridProps {
  photos: readonly Photo[];
  selectedIds: ReadonlySet<string>;
  onSelect(photos: Photo[], isSelected: boolean): void;
  onAssign(photos: Photo[]): void;
  onPreview(photo: Photo): void;
}

function listRows(photos: readonly Photo[], columnCount: number): TrayRow[] {
  return groupIntoBursts(photos).flatMap((burst): TrayRow[] => [
    { kind: 'header', photos: burst },
    ...Array.from({ length: Math.ceil(burst.length / columnCount) }, (_, rowIndex): TrayRow => ({
      kind: 'tiles',
      photos: burst.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  ]);
}

export function TrayGrid({ photos, selectedIds, onSelect, onAssign, onPreview }: TrayGridProps): ReactElement {
  const { formatDateTime } = useFormatter();
  const { columnCount, tileSize } = useGridLayout();
  const rows = useMemo(() => listRows(photos, columnCount), [photos, columnCount]);

  function renderHeader(burst: Photo[]): ReactElement {
    const title = formatDateTime(burst[0]!.takenAt);
    const isAllSelected = burst.every(({ id }) => selectedIds.has(id));
    const selectLabel = isAllSelected ? 'Deselect all' : 'Select all';
    return (
      <View style={styles.header}>
        <Text role="heading" variant={columnCount > 2 ? 'section' : 'secondaryStrong'} isTabular style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>
          {selectedIds.size === 0 && (
            <Button
              label="Assign"
              aria-label={`Assign all from ${title}`}
              variant="text"
              isCompact
              onPress={() => onAssign(burst)}
            />
          )}
          <Button
            label={selectLabel}
            aria-label={`${selectLabel} from ${title}`}
            variant="text"
            isCompact
            onPress={() => onSelect(burst, !isAllSelected)}
          />
        </View>
      </View>
    );
  }

  function renderTiles(rowPhotos: Photo[]): ReactElement {
    return (
      <View style={styles.tiles}>
        {rowPhotos.map((photo) => (
          <TrayTile
            key={photo.id}
            photo={photo}
            size={tileSize}
            isSelected={selectedIds.has(photo.id)}
            onToggle={() => onSelect([photo], !selectedIds.has(photo.id))}
            onPreview={() => onPreview(photo)}
          />
        ))}
      </View>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.kind + row.photos[0]?.id}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) => (row.kind === 'header' ? renderHeader(row.photos) : renderTiles(row.photos))}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', columnGap: spacing.lg },
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
