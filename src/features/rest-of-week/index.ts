export { RestOfWeekScreen } from './RestOfWeekScreen';
