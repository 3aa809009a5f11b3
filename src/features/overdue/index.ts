export { OverdueScreen } from './OverdueScreen';
