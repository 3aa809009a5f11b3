import { App } from '@/app/App';
import { startPreview } from './start-preview';

startPreview(App);
