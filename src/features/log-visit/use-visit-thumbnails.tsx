import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import { useState, type ReactElement } from 'react';
import type { Hoof } from '@/domain/horses/hooves';
import { toHoofAndView } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { sortPhotosByHoof } from '@/domain/visits/visit-timeline';
import { useStoreWrite } from '@/queries/store-query';
import { PhotoThumbnail } from '@/shared/photos';
import { OptionSheet, type SheetOption } from '@/shared/ui';
import { removeDraftPhoto } from '@/storage/visits/visit-drafts';
import { HOOF_THUMBNAIL_SIZE } from './HoofCard';

const MENU_OPTIONS: SheetOption<'view' | 'detach'>[] = [
  { value: 'view', label: 'View and mark up', icon: Eye },
  { value: 'detach', label: 'Take off this visit', description: 'It stays in Unassigned photos', icon: ImageMinus },
];

interface VisitThumbnails {
  /** A null `hoof` renders the photos of no particular hoof. */
  renderThumbnails(hoof: Hoof | null): ReactElement[];
  /** The menu of a draft photo. Render it anywhere in the screen. */
  menu: ReactElement;
}

export function useVisitThumbnails(draftKey: string, savedPhotos: Photo[], draftPhotos: Photo[]): VisitThumbnails {
  const navigation = useNavigation();
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);
  const detach = useStoreWrite((transaction, photoId: string) => removeDraftPhoto(transaction, draftKey, photoId));
  const photos = sortPhotosByHoof([...savedPhotos, ...draftPhotos]);

  function openViewer(initialPhotoId: string): void {
    navigation.navigate('PhotoViewer', { photoIds: photos.map(({ id }) => id), initialPhotoId });
  }

  const renderThumbnails = (hoof: Hoof | null) =>
    photos
      .filter((photo) => toHoofAndView(photo).hoof === hoof)
      .map((photo) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          size={HOOF_THUMBNAIL_SIZE}
          hasBadges={false}
          onPress={() => (draftPhotos.includes(photo) ? setMenuPhotoId(photo.id) : openViewer(photo.id))}
        />
      ));

  const menu = (
    <OptionSheet
      isOpen={menuPhotoId !== null}
      title="Photo"
      options={MENU_OPTIONS}
      onSelect={(action) => menuPhotoId && (action === 'view' ? openViewer(menuPhotoId) : detach.mutate(menuPhotoId))}
      onClose={() => setMenuPhotoId(null)}
    />
  );
  return { renderThumbnails, menu };
}
