import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { photoViewerQueries } from '@/queries/photo-viewer';
import { useStoreQuery } from '@/queries/store-query';
import { useRetainedQuery } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { PhotoPlaceholder } from '@/shared/photos';
import { ThemeProvider } from '@/shared/theme';
import { Header, QueryView, Screen } from '@/shared/ui';
import { MeasuredFrame } from '@/shared/zoom';
import { OriginalToggle } from './OriginalToggle';
import { formatPhotoTitle } from './photo-title';
import { PhotoActions } from './PhotoActions';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { useSharePhoto } from './use-share-photo';

/** Returns the index of `photoId` in `liveIds`. When it is deleted, the next photo follows, or else the last. */
function findLiveIndex(photoIds: string[], liveIds: string[], photoId: string): number {
  const nextLiveId = photoIds.slice(Math.max(0, photoIds.indexOf(photoId))).find((id) => liveIds.includes(id));
  return nextLiveId ? liveIds.indexOf(nextLiveId) : liveIds.length - 1;
}

function renderFallback(state: ReactNode): ReactElement {
  return (
    <Screen header={<Header title="Photo" />} isImmersive isBannerHidden>
      {state}
    </Screen>
  );
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoIds, initialPhotoId } = route.params;
  const [requestedId, setRequestedId] = useState(initialPhotoId);
  const [hasMarkup, setHasMarkup] = useState(true);
  const liveIds = useStoreQuery(photoViewerQueries.liveIds(photoIds)).data ?? photoIds;
  const index = findLiveIndex(photoIds, liveIds, requestedId);
  const detailsQuery = useStoreQuery(photoViewerQueries.details(liveIds[index] ?? requestedId), {
    keepsPreviousValue: true,
  });
  // After a deletion the deleted photo's details stay until the next one's load, so that the pager stays mounted.
  const retainedQuery = useRetainedQuery(detailsQuery);
  const { sharePhoto, isSharing } = useSharePhoto();
  const showPhotoAt = (newIndex: number) => setRequestedId(liveIds[newIndex] ?? requestedId);

  return (
    <ThemeProvider appearance="dark">
      <QueryView
        query={liveIds.length > 0 ? retainedQuery : detailsQuery}
        recordName="photo"
        skeleton={<PhotoPlaceholder status="loading" />}
        renderFallback={renderFallback}
      >
        {(details) => (
          <Screen
            header={
              <Header
                title={formatPhotoTitle(details)}
                action={{
                  label: 'Share',
                  icon: Share,
                  isDisabled: isSharing,
                  onPress: () => sharePhoto(details, hasMarkup),
                }}
              />
            }
            footer={
              <>
                <PhotoCaption details={details} index={index} photoCount={liveIds.length} onIndexChange={showPhotoAt} />
                <PhotoActions
                  details={details}
                  onMarkUp={() => {
                    setHasMarkup(true);
                    navigation.navigate('Markup', { photoId: details.photo.id });
                  }}
                  onDelete={() => liveIds.length === 1 && navigation.goBack()}
                />
              </>
            }
            isImmersive
            isScrollable={false}
            isBannerHidden
          >
            <MeasuredFrame>
              {(frame) => (
                <PhotoPager
                  photoIds={liveIds}
                  index={index}
                  photo={details.photo}
                  frame={frame}
                  hasMarkup={hasMarkup}
                  onIndexChange={showPhotoAt}
                />
              )}
            </MeasuredFrame>
            {details.photo.markup.length > 0 && <OriginalToggle hasMarkup={hasMarkup} onChange={setHasMarkup} />}
          </Screen>
        )}
      </QueryView>
    </ThemeProvider>
  );
}
