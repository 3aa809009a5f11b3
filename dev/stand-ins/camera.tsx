import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { createId } from '@/domain/ids';
import type { Camera, ViewfinderProps } from '@/platform/camera';
import type { DeviceStorage } from './device-storage';
import type { SimulatedFileSystem } from './file-system';

const SUBJECTS = ['chestnut', 'bay', 'grey', 'black'].flatMap((colour) =>
  ['sole', 'dorsal', 'lateral'].map((view) => `/sample-photos/${colour}-${view}.jpg`),
);

interface PreviewCameraState {
  hardware: 'ready' | 'missing' | 'failed';
  shotCount: number;
}

export interface PreviewCamera extends Camera {
  state: StoreApi<PreviewCameraState>;
}

/** Shows a sample photo, captures it, and moves on to the next one. */
export function createPreviewCamera(storage: DeviceStorage, files: SimulatedFileSystem): PreviewCamera {
  const state = storage.createStateStore<PreviewCameraState>('camera', { hardware: 'ready', shotCount: 0 });
  const getSubjectUrl = ({ shotCount }: PreviewCameraState) => SUBJECTS[shotCount % SUBJECTS.length]!;

  async function takePhoto(): Promise<string> {
    const subjectUrl = getSubjectUrl(state.getState());
    state.setState(({ shotCount }) => ({ shotCount: shotCount + 1 }));
    const path = `${files.cacheDirectory}/${createId()}.jpg`;
    await files.writeBytes(path, new Uint8Array(await (await fetch(subjectUrl)).arrayBuffer()));
    return path;
  }

  function Viewfinder({ ref, isTorchOn, zoom, onStatusChange }: ViewfinderProps): ReactElement {
    const hardware = useStore(state, (current) => current.hardware);
    const uri = useStore(state, getSubjectUrl);
    useImperativeHandle(ref, () => ({ takePhoto, focusAt: () => undefined }));
    useEffect(() => onStatusChange({ state: hardware, hasTorch: true, maxZoom: 8 }), [hardware, onStatusChange]);
    const lensStyle = { transform: [{ scale: zoom }], filter: `brightness(${isTorchOn ? 1.3 : 1})` };
    return <Image source={{ uri }} style={[StyleSheet.absoluteFill, lensStyle]} />;
  }

  return { state, Viewfinder };
}
