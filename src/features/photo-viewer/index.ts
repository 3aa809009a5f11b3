export { MarkupScreen } from './MarkupScreen';
export { PhotoViewerScreen } from './PhotoViewerScreen';
