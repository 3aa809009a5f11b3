export { HoofGalleryScreen } from './HoofGalleryScreen';
export { HorseDetailScreen } from './HorseDetailScreen';
export { VisitDetailScreen } from './VisitDetailScreen';
