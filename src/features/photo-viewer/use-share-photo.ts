import { formatTagNames } from '@/domain/photos/photo-tags';
import { describeSection } from '@/domain/photos/photos';
import { toLocalDate } from '@/domain/time-zones';
import { useLocalDay, useSettings } from '@/queries/account-context';
import { joinDetails, useFormatter } from '@/shared/format';
import { useSharePhotos } from '@/shared/photo-drawing';
import type { PhotoDetails } from '@/storage/photos/photo-viewer';

interface PhotoSharing {
  sharePhoto(details: PhotoDetails, hasMarkup: boolean): void;
  isSharing: boolean;
}

export function useSharePhoto(): PhotoSharing {
  const { formatLongDateWithYear } = useFormatter();
  const { timeZone } = useLocalDay();
  const { displayName } = useSettings();
  const { mutate, isPending } = useSharePhotos();

  function sharePhoto({ photo, horseName, visitDate }: PhotoDetails, hasMarkup: boolean): void {
    const caption = formatLongDateWithYear(visitDate ?? toLocalDate(photo.takenAt, timeZone));
    mutate({
      title: horseName ?? 'Hoof photo',
      subtitle: joinDetails([describeSection(photo), displayName && `Farrier: ${displayName}`]),
      panels: [{ photo, caption, detail: formatTagNames(photo.tags) }],
      hasMarkup,
    });
  }

  return { sharePhoto, isSharing: isPending };
}
