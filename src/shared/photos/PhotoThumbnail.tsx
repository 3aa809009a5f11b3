import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOOF_VIEW_NAMES } from '@/domain/horses/hooves';
import { describeSection, toHoofAndView, type UploadState } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { usePhotoSource, useUploadState } from '@/queries/photos';
import { radius, spacing } from '@/shared/theme';
import { Touchable, type Icon, type TouchableProps } from '@/shared/ui';
import { PhotoBadge } from './PhotoBadge';
import { PhotoImage } from './PhotoImage';
import { getPlaceholderMessage, PhotoPlaceholder } from './PhotoPlaceholder';

/** A smaller thumbnail shows icons in place of their text. */
const MIN_SIZE_FOR_TEXT = 104;

const UPLOAD_BADGES: Record<UploadState, { icon: Icon; label: string } | null> = {
  local: { icon: Clock, label: 'Pending' },
  uploading: { icon: CloudUpload, label: 'Uploading' },
  failed: { icon: CircleAlert, label: 'Will retry' },
  rejected: { icon: CloudAlert, label: 'Not sent' },
  uploaded: null,
};

export interface PhotoThumbnailProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'onLongPress'> {
  photo: Photo;
  /** The side of the square, in points. */
  size: number;
  onPress?(): void;
  /** Starts the accessible name, which goes on to give the section and the upload state. Defaults to "Photo". */
  label?: string;
  hasBadges?: boolean;
  /** Makes the section badge name the view, for a thumbnail under a heading that names the hoof. */
  isHoofKnown?: boolean;
  /** Drawn over the whole square. */
  overlay?: ReactNode;
}

export function PhotoThumbnail({
  photo,
  size,
  onPress,
  label = 'Photo',
  hasBadges = true,
  isHoofKnown = false,
  overlay,
  ...touchableProps
}: PhotoThumbnailProps): ReactElement {
  const source = usePhotoSource(photo, 'thumbnail');
  const uploadBadge = UPLOAD_BADGES[useUploadState(photo.id)];
  const { hoof, view } = toHoofAndView(photo);
  const sectionLabel = (!isHoofKnown && hoof) || (view && HOOF_VIEW_NAMES[view]);
  const hasText = size >= MIN_SIZE_FOR_TEXT;
  const details = [label, describeSection(photo), uploadBadge?.label, getPlaceholderMessage(source.status)];

  const frameProps = {
    'aria-label': details.filter(Boolean).join(', '),
    'aria-busy': source.status === 'loading',
    style: [styles.frame, { width: size, height: size }],
  };
  const content = (
    <>
      {source.status === 'ready' ? (
        <PhotoImage photo={photo} uri={source.uri} frame={{ width: size, height: size }} />
      ) : (
        <PhotoPlaceholder status={source.status} layout={hasText ? 'cell' : 'icon'} />
      )}
      {hasBadges && sectionLabel && <PhotoBadge label={sectionLabel} style={styles.sectionBadge} />}
      {hasBadges && uploadBadge && (
        <PhotoBadge
          icon={hasText ? undefined : uploadBadge.icon}
          label={hasText ? uploadBadge.label : undefined}
          style={styles.uploadBadge}
        />
      )}
      {overlay}
    </>
  );

  return onPress ? (
    <Touchable {...touchableProps} {...frameProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" {...frameProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.photo },
  sectionBadge: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
  uploadBadge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
