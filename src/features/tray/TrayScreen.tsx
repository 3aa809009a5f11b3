import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupIntoBursts } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { photoQueries } from '@/queries/photos';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { useDeletePhotos, useLibraryImport } from '@/shared/photos';
import { spacing } from '@/shared/theme';
import { Button, EmptyState, GridSkeleton, Header, IconButton, QueryView, Screen } from '@/shared/ui';
import { AssignSheet } from './AssignSheet';
import { TrayGrid } from './TrayGrid';
import { useGridLayout } from './use-grid-layout';

function TraySkeleton(): ReactElement {
  const { columnCount, tileSize } = useGridLayout();
  const titleRow = { height: 20, width: 120 };
  const tileRow = { height: tileSize, columnCount };
  return <GridSkeleton rows={[titleRow, tileRow, titleRow, tileRow]} />;
}

export function TrayScreen({ navigation }: ScreenProps<'Tray'>): ReactElement {
  const guardWrite = useWriteGuard();
  const trayQuery = useStoreQuery(photoQueries.tray());
  const libraryImport = useLibraryImport();
  const deletePhotos = useDeletePhotos();
  const [chosenIds, setChosenIds] = useState<readonly string[]>([]);
  const [isAssigning, setAssigning] = useState(false);

  // A chosen photo may since have been assigned or deleted, here or on another device.
  const selectedPhotos = (trayQuery.data ?? []).filter(({ id }) => chosenIds.includes(id));
  const selectedIds = selectedPhotos.map(({ id }) => id);
  const selectionText = formatCount(selectedPhotos.length, 'photo');
  if (isAssigning && selectedPhotos.length === 0) setAssigning(false);

  function selectPhotos(photos: Photo[], isSelected: boolean): void {
    const photoIds = photos.map(({ id }) => id);
    setChosenIds((ids) => (isSelected ? [...ids, ...photoIds] : ids.filter((id) => !photoIds.includes(id))));
  }

  function previewPhoto({ id }: Photo): void {
    const photoIds = groupIntoBursts(trayQuery.data ?? []).flatMap((burst) => burst.map((photo) => photo.id));
    navigation.navigate('PhotoViewer', { photoIds, initialPhotoId: id });
  }

  const openAssignSheet = guardWrite((photos: Photo[]) => {
    setChosenIds(photos.map(({ id }) => id));
    setAssigning(true);
  });
  const deleteSelection = guardWrite(() => deletePhotos.mutate(selectedIds, { onSuccess: () => setChosenIds([]) }));
  const libraryAction = { label: 'Add from library', onPress: guardWrite(() => libraryImport.mutate({})) };

  const footer = selectedPhotos.length > 0 && (
    <View style={styles.footer}>
      <IconButton
        label={`Delete ${selectionText}`}
        icon={Trash2}
        variant="filled"
        tone="danger"
        onPress={deleteSelection}
        style={styles.deleteButton}
      />
      <Button
        label={`Assign ${selectionText}`}
        onPress={() => openAssignSheet(selectedPhotos)}
        style={styles.assignButton}
      />
    </View>
  );
  return (
    <Screen
      header={
        <Header
          title="Unassigned photos"
          action={{ ...libraryAction, icon: ImagePlus, isDisabled: libraryImport.isPending }}
        />
      }
      footer={footer}
      isScrollable={!trayQuery.data?.length}
    >
      <QueryView query={trayQuery} skeleton={<TraySkeleton />}>
        {(photos) =>
          photos.length > 0 ? (
            <TrayGrid
              photos={photos}
              selectedIds={new Set(selectedIds)}
              onSelect={selectPhotos}
              onAssign={openAssignSheet}
              onPreview={previewPhoto}
            />
          ) : (
            <EmptyState
              icon={Images}
              title="No photos to assign"
              message="Photos you take with the camera button wait here until you choose their horse."
              action={{ label: 'Open camera', onPress: () => navigation.navigate('Capture') }}
              secondaryAction={libraryAction}
            />
          )
        }
      </QueryView>
      <AssignSheet
        photos={selectedPhotos}
        isOpen={isAssigning}
        onClose={() => setAssigning(false)}
        onAssigned={() => setChosenIds([])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: { width: 52, height: 'auto' },
  assignButton: { flex: 1 },
});
