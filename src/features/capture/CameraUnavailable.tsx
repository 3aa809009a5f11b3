import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useDevice } from '@/queries/device-context';
import { Button, EmptyState, Header, Screen, type Action, type EmptyStateProps } from '@/shared/ui';

export type UnavailableReason = 'notAsked' | 'denied' | 'blocked' | 'missing' | 'failed';

interface CameraUnavailableProps {
  title: string;
  reason: UnavailableReason;
  onRequestAccess(): void;
  onRestart(): void;
  onAddFromLibrary(): void;
}

export function CameraUnavailable({
  title,
  reason,
  onRequestAccess,
  onRestart,
  onAddFromLibrary,
}: CameraUnavailableProps): ReactElement {
  const { links } = useDevice();
  const settingsAction: Action = { label: 'Open settings', onPress: () => void links.openSystemSettings() };

  const states: Record<UnavailableReason, EmptyStateProps> = {
    notAsked: {
      icon: Camera,
      tone: 'accent',
      title: 'Take hoof photos',
      message: "Pritchel needs your camera to add photos to each horse's record. Your phone will ask you next.",
      action: { label: 'Continue', onPress: onRequestAccess },
    },
    denied: {
      title: 'The camera needs your permission',
      message: "Pritchel can't take hoof photos without it, and uses the camera for nothing else.",
      action: { label: 'Ask me again', onPress: onRequestAccess },
      secondaryAction: settingsAction,
    },
    blocked: {
      title: 'Camera access is turned off',
      message: "To take hoof photos, turn on Camera for Pritchel in your phone's settings, then come back.",
      action: settingsAction,
    },
    missing: {
      title: 'No camera found',
      message: 'This device has no camera that Pritchel can use. You can still add photos from your library.',
    },
    failed: {
      title: "The camera didn't start",
      message: 'Another app may be using it. Close that app, then try again.',
      action: { label: 'Try again', onPress: onRestart },
    },
  };
  const isOnlyAction = reason === 'missing';
  return (
    <Screen
      header={<Header title={title} leading="close" />}
      footer={
        <Button
          label="Add from library"
          icon={ImagePlus}
          variant={isOnlyAction ? 'primary' : 'secondary'}
          onPress={onAddFromLibrary}
        />
      }
      isBannerHidden
    >
      <EmptyState icon={CameraOff} tone="warning" {...states[reason]} />
    </Screen>
  );
}
