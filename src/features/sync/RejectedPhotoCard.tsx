import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UploadRejectionCode } from '@/domain/photos/photos';
import { useAccount } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { useStoreWrite } from '@/queries/store-query';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { PhotoThumbnail, useDeletePhotos } from '@/shared/photos';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, Text, toaster } from '@/shared/ui';
import { setUploadRejection } from '@/storage/photos/photo-uploads';
import type { SyncReport } from '@/storage/sync-reports/sync-report';
import { ChangeCard } from './ChangeCard';

const THUMBNAIL_SIZE = 72;
const TOO_LARGE_REASON = "It's too large to upload.";
const DAMAGED_REASON = "Its file is damaged, so it can't be uploaded. Take it again if you can.";

const REJECTION_REASONS: Record<UploadRejectionCode, string> = {
  payload_too_large: TOO_LARGE_REASON,
  image_too_large: TOO_LARGE_REASON,
  not_a_jpeg: DAMAGED_REASON,
  damaged_jpeg: DAMAGED_REASON,
  original_differs: 'Your account already has a different picture for this photo.',
};

export function RejectedPhotoCard({ upload }: { upload: SyncReport['rejectedUploads'][number] }): ReactElement {
  const { photo, code, subject } = upload;
  const { photos } = useAccount();
  const { share } = useDevice();
  const guardWrite = useWriteGuard();
  const deletion = useDeletePhotos();
  const retry = useStoreWrite((transaction) => setUploadRejection(transaction, photo.id, null), {
    onSuccess: photos.resume,
  });

  function shareOriginal(): void {
    photos
      .copyOriginal(photo.id)
      .then((path) => share.shareFile({ path, mimeType: 'image/jpeg' }))
      .catch(() => toaster.show({ message: "Couldn't save a copy. Try again." }));
  }

  return (
    <ChangeCard subject={subject}>
      <View style={styles.reason}>
        <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} hasBadges={false} />
        <Text variant="secondary" tone="danger" style={styles.reasonText}>
          {REJECTION_REASONS[code]}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label="Save a copy" variant="neutral" isCompact onPress={shareOriginal} />
        <ButtonRow>
          <Button label="Delete" variant="neutral" isCompact onPress={guardWrite(() => deletion.mutate([photo.id]))} />
          <Button label="Retry" variant="neutral" isCompact onPress={() => retry.mutate()} />
        </ButtonRow>
      </View>
    </ChangeCard>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reasonText: { flex: 1 },
  actions: { gap: spacing.sm },
});
