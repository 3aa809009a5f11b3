export { LogVisitScreen } from './LogVisitScreen';
