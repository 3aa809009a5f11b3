import FolderInput from 'lucide-react-native/icons/folder-input';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssignSheet } from '@/features/tray';
import { useStoreWrite } from '@/queries/store-query';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { useDeletePhotos } from '@/shared/photos';
import { MAX_BAR_FONT_SCALE, radius, sizes, spacing, useTheme } from '@/shared/theme';
import { Text, Touchable, type Action, type Icon } from '@/shared/ui';
import { rotatePhoto, type PhotoDetails } from '@/storage/photos/photo-viewer';

function ActionButton({ label, icon: ActionIcon, isPrimary, onPress }: Action & { icon: Icon; isPrimary?: boolean }) {
  const { colours } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: isPrimary ? colours.accent : colours.surface }]}
    >
      <ActionIcon size={sizes.icon} color={isPrimary ? colours.onAccent : colours.textPrimary} />
      <Text
        variant="captionStrong"
        tone={isPrimary ? 'onAccent' : 'primary'}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoActionsProps {
  details: PhotoDetails;
  onMarkUp(): void;
  /** Runs as the deletion starts. */
  onDelete(): void;
}

export function PhotoActions({ details: { photo, horseName }, onMarkUp, onDelete }: PhotoActionsProps): ReactElement {
  const guardWrite = useWriteGuard();
  const rotation = useStoreWrite(rotatePhoto);
  const deletion = useDeletePhotos();
  const [isAssigning, setAssigning] = useState(false);
  const assignedPhotos = useMemo(() => [photo], [photo]);

  function deletePhoto(): void {
    if (deletion.isPending) return;
    deletion.mutate([photo.id]);
    onDelete();
  }

  return (
    <View style={styles.row}>
      <ActionButton label="Delete" icon={Trash2} onPress={guardWrite(deletePhoto)} />
      <ActionButton
        label={horseName === null ? 'Assign' : 'Move'}
        icon={FolderInput}
        onPress={guardWrite(() => setAssigning(true))}
      />
      <ActionButton label="Rotate" icon={RotateCw} onPress={guardWrite(() => rotation.mutate(photo.id))} />
      <ActionButton label="Mark up" icon={PenLine} isPrimary onPress={guardWrite(onMarkUp)} />
      <AssignSheet photos={assignedPhotos} isOpen={isAssigning} onClose={() => setAssigning(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
