import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type { Camera, ViewfinderProps } from '@/platform/camera';

/** Unlike `useCameraDevice`, this tells a device list that is still loading from one with no back camera. */
function useBackCamera(onStatusChange: ViewfinderProps['onStatusChange']): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) => (backCamera ? setDevice(backCamera) : onStatusChange({ state: 'missing' })),
      () => onStatusChange({ state: 'failed' }),
    );
  }, [onStatusChange]);
  return device;
}

function Viewfinder({ ref, isActive, isTorchOn, zoom, onStatusChange }: ViewfinderProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [isStarted, setStarted] = useState(false);
  const device = useBackCamera(onStatusChange);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {})).filePath,
    // Focusing rejects on a fixed-focus lens, and when a newer request replaces it.
    focusAt: (point) => void cameraRef.current?.focusTo(point).catch(() => undefined),
  }));

  if (!device) return null;
  return (
    <VisionCamera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android rejects both settings while the session is stopped.
      zoom={isStarted ? Math.max(zoom, device.minZoom) : undefined}
      torchMode={isStarted && device.hasTorch ? (isTorchOn ? 'on' : 'off') : undefined}
      onStarted={() => {
        setStarted(true);
        onStatusChange({ state: 'ready', hasTorch: device.hasTorch, maxZoom: device.maxZoom });
      }}
      onStopped={() => {
        setStarted(false);
        onStatusChange({ state: 'starting' });
      }}
      // A running session also reports superseded zoom requests here, and those do not affect capture.
      onError={() => isStarted || onStatusChange({ state: 'failed' })}
    />
  );
}

export const nativeCamera: Camera = { Viewfinder };
