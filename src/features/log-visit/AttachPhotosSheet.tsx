import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HOOF_VIEW_NAMES, HOOF_VIEWS, HOOVES, type HoofSection } from '@/domain/horses/hooves';
import type { Photo } from '@/domain/records';
import { photoQueries } from '@/queries/photos';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { PhotoSelectionMark, PhotoThumbnail, useLibraryImport } from '@/shared/photos';
import { spacing } from '@/shared/theme';
import { Button, ChipGroup, EmptyState, QueryView, Sheet, Text, VirtualList } from '@/shared/ui';
import { attachTrayPhotos } from '@/storage/visits/visit-drafts';

const COLUMN_COUNT = 3;
const SHEET_MARGINS = 40;
const SECTION_OPTIONS: { value: HoofSection; label: string }[] = [
  ...HOOVES.map((hoof) => ({ value: hoof, label: hoof })),
  ...HOOF_VIEWS.map((view) => ({ value: view, label: HOOF_VIEW_NAMES[view] })),
];

interface AttachPhotosSheetProps {
  isOpen: boolean;
  draftKey: string;
  draftPhotos: readonly Photo[];
  onClose(): void;
}

export function AttachPhotosSheet({ isOpen, draftKey, draftPhotos, onClose }: AttachPhotosSheetProps): ReactElement {
  const size = Math.floor((useWindowDimensions().width - SHEET_MARGINS) / COLUMN_COUNT) - spacing.xs;
  const trayQuery = useStoreQuery(photoQueries.tray(), { enabled: isOpen });
  const [section, setSection] = useState<HoofSection | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isLibraryRequested, setIsLibraryRequested] = useState(false);
  const libraryImport = useLibraryImport();
  const attach = useStoreWrite(attachTrayPhotos, { onSuccess: onClose });
  const trayPhotos = (trayQuery.data ?? []).filter(({ id }) => !draftPhotos.some((photo) => photo.id === id)).reverse();

  function togglePhoto(photoId: string): void {
    setSelectedIds((ids) => (ids.includes(photoId) ? ids.filter((id) => id !== photoId) : [...ids, photoId]));
  }

  function requestLibrary(): void {
    setIsLibraryRequested(true);
    onClose();
  }

  function finishSelection(): void {
    if (isLibraryRequested) libraryImport.mutate({ section, draftKey });
    setIsLibraryRequested(false);
    setSelectedIds([]);
    setSection(null);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Attach photos"
      isScrollable={false}
      footer={
        selectedIds.length > 0 ? (
          <Button
            label={`Attach ${formatCount(selectedIds.length, 'photo')}`}
            isLoading={attach.isPending}
            onPress={() => attach.mutate({ draftKey, photoIds: selectedIds, section })}
          />
        ) : (
          <Button label="Choose from library" variant="secondary" icon={Images} onPress={requestLibrary} />
        )
      }
      onClose={onClose}
      onDismissed={finishSelection}
    >
      <VirtualList
        data={trayPhotos}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item: photo }) => (
          <View style={styles.cell}>
            <PhotoThumbnail
              photo={photo}
              size={size}
              role="checkbox"
              aria-checked={selectedIds.includes(photo.id)}
              overlay={<PhotoSelectionMark isSelected={selectedIds.includes(photo.id)} />}
              onPress={() => togglePhoto(photo.id)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ChipGroup
              label="Hoof section"
              options={SECTION_OPTIONS}
              columnCount={4}
              value={section}
              onSelect={(value) => setSection(value === section ? null : value)}
            />
            <Text variant="caption" tone="secondary">
              Unassigned photos
            </Text>
          </View>
        }
        ListEmptyComponent={
          <QueryView query={trayQuery}>
            {() => (
              <EmptyState
                isCompact
                icon={Images}
                title="No unassigned photos"
                message="You can still choose some from your library."
              />
            )}
          </QueryView>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  cell: { alignItems: 'center', paddingBottom: spacing.xs },
});
