export { AssignSheet } from './AssignSheet';
export { TrayScreen } from './TrayScreen';
