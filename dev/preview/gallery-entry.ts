import { Gallery } from '../gallery/Gallery';
import { startPreview } from './start-preview';

startPreview(Gallery, 'gallery');
