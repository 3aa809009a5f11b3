export { CameraButton } from './CameraButton';
export { CaptureScreen } from './CaptureScreen';
