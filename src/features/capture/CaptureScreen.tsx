import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toHoofAndView, toPhotoSection } from '@/domain/photos/photos';
import type { CameraStatus, ViewfinderHandle } from '@/platform/camera';
import { useDevice } from '@/queries/device-context';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import type { ScreenProps } from '@/shared/navigation/routes';
import { spacing, ThemeProvider } from '@/shared/theme';
import { Header, IconButton, Screen } from '@/shared/ui';
import { CameraUnavailable, type UnavailableReason } from './CameraUnavailable';
import { CaptureControls } from './CaptureControls';
import { CaptureNotice } from './CaptureNotice';
import { useCameraPermission, type CameraAccess } from './use-camera-permission';
import { useCaptureSession } from './use-capture-session';
import { useIsForeground } from './use-is-foreground';
import { ViewfinderFrame } from './ViewfinderFrame';

const STARTING: CameraStatus = { state: 'starting' };

function findUnavailableReason(access: CameraAccess, { state }: CameraStatus): UnavailableReason | null {
  if (access !== 'granted' && access !== 'checking') return access;
  return state === 'missing' || state === 'failed' ? state : null;
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { horseId, visitId, draftKey, section = null, guidePhotoId } = route.params ?? {};
  const { Viewfinder } = useDevice().camera;
  const { access, requestAccess } = useCameraPermission();
  const session = useCaptureSession();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data: horse } = useStoreQuery(recordQueries.byId('horse', horseId ?? ''), { enabled: !!horseId });
  const { data: guidePhoto } = useStoreQuery(recordQueries.byId('photo', guidePhotoId ?? ''), {
    enabled: !!guidePhotoId,
  });

  const requested = toHoofAndView({ section, hoofView: null });
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CameraStatus>(STARTING);
  const [hoof, setHoof] = useState(requested.hoof);
  const [isTorchOn, setTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);

  const title = horse?.name ?? 'Quick capture';
  const isForVisit = visitId !== undefined || draftKey !== undefined;
  const target = { visitId, draftKey, ...toPhotoSection({ hoof, view: requested.view }) };
  const unavailableReason = findUnavailableReason(access, status);

  function reviewPhotos(): void {
    const { photoIds } = session;
    if (isForVisit) navigation.navigate('PhotoViewer', { photoIds, initialPhotoId: photoIds.at(-1)! });
    else navigation.popTo('Tray');
  }

  if (unavailableReason) {
    return (
      <CameraUnavailable
        title={title}
        reason={unavailableReason}
        onRequestAccess={() => void requestAccess()}
        onRestart={() => setStatus(STARTING)}
        onAddFromLibrary={() => session.addFromLibrary(target)}
      />
    );
  }

  const torchButton = status.state === 'ready' && status.hasTorch && (
    <IconButton
      label="Torch"
      icon={Flashlight}
      tone="textPrimary"
      isSelected={isTorchOn}
      onPress={() => setTorchOn(!isTorchOn)}
      style={styles.torch}
    />
  );
  return (
    <ThemeProvider appearance="dark">
      <Screen
        header={<Header title={title} leading="close" trailing={torchButton} />}
        footer={
          <CaptureControls
            hoof={hoof}
            photoIds={session.photoIds}
            isReady={status.state === 'ready'}
            onHoofChange={setHoof}
            onShutter={() => viewfinder.current && session.takePhoto(viewfinder.current, target)}
            onReview={reviewPhotos}
            onAddFromLibrary={() => session.addFromLibrary(target)}
            onDone={() => navigation.goBack()}
          />
        }
        isImmersive
        isScrollable={false}
        isBannerHidden
      >
        <ViewfinderFrame
          zoom={zoom}
          maxZoom={status.state === 'ready' ? status.maxZoom : 1}
          guidePhoto={guidePhoto && hoof === requested.hoof ? guidePhoto : null}
          notice={<CaptureNotice session={session} isForVisit={isForVisit} />}
          onZoomChange={setZoom}
          onFocus={(point) => viewfinder.current?.focusAt(point)}
        >
          {access === 'granted' && (
            <Viewfinder
              ref={viewfinder}
              isActive={isFocused && isForeground}
              isTorchOn={isTorchOn}
              zoom={zoom}
              onStatusChange={setStatus}
            />
          )}
        </ViewfinderFrame>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ torch: { marginRight: -spacing.sm } });
