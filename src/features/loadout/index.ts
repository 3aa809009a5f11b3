export { LoadoutScreen } from './LoadoutScreen';
