import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { useEffect, useImperativeHandle } from 'react';
import { createStore } from 'zustand';
import { createId } from '@/domain/ids';
import type { Camera, CameraStatus, ViewfinderProps } from '@/platform/camera';
import type { Clock } from '@/platform/clock';
import type { ImageCodec } from '@/platform/image-codec';
import type { Network } from '@/platform/network';
import type { PhotoLibrary, PickedPhoto } from '@/platform/photo-library';
import { createSimulatedFileSystem, type SimulatedFileSystem, type StoredFile } from '../../dev/stand-ins/file-system';
import { createSimulatedPermissions, INITIAL_PERMISSION_STATE } from '../../dev/stand-ins/permissions';

export const SAMPLE_JPEG = new Uint8Array(readFileSync(join(__dirname, '../../dev/sample-photos/bay-sole.jpg')));

/** Writes a temporary file, as the camera or the picker does, and returns its path. */
export async function writeTemporaryPhoto(files: SimulatedFileSystem, bytes = SAMPLE_JPEG): Promise<string> {
  const path = `${files.cacheDirectory}/${createId()}.jpg`;
  await files.writeBytes(path, bytes);
  return path;
}

interface FakeCamera extends Camera {
  /** The status that the viewfinder reports when it mounts. */
  status: CameraStatus;
  lastProps: ViewfinderProps | null;
}

function createFakeCamera(files: SimulatedFileSystem): FakeCamera {
  const camera: FakeCamera = {
    status: { state: 'ready', hasTorch: true, maxZoom: 8 },
    lastProps: null,
    Viewfinder(props) {
      const { ref, onStatusChange } = props;
      camera.lastProps = props;
      useImperativeHandle(ref, () => ({
        takePhoto: () => writeTemporaryPhoto(files),
        focusAt: () => undefined,
      }));
      useEffect(() => onStatusChange(camera.status), [onStatusChange]);
      return null;
    },
  };
  return camera;
}

/** Reports every JPEG as 900x1200 and copies its bytes instead of compressing them. */
function createFakeImageCodec(files: SimulatedFileSystem): ImageCodec {
  return {
    measure: async (path) => ((await files.readBytes(path))[0] === 0xff ? { width: 900, height: 1200 } : null),
    encodeJpeg: (path) => files.readBase64(path),
  };
}

function createFakePhotoLibrary() {
  const library = {
    selection: [] as PickedPhoto[] | 'blocked',
    pickPhotos: async (): ReturnType<PhotoLibrary['pickPhotos']> => library.selection,
  };
  return library;
}

/** Returns the fakes that share one in-memory disk. */
export function createFakePhotoDevices(network: Network, clock: Clock) {
  const disk = new Map<string, StoredFile>();
  const files = Object.assign(createSimulatedFileSystem(disk, network, clock), { disk });
  return {
    camera: createFakeCamera(files),
    files,
    imageCodec: createFakeImageCodec(files),
    permissions: createSimulatedPermissions(createStore(() => INITIAL_PERMISSION_STATE)),
    photoLibrary: createFakePhotoLibrary(),
  };
}
