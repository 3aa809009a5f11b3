export { HorseFormScreen } from './HorseFormScreen';
