export { ClientDetailScreen } from './detail/ClientDetailScreen';
export { ClientFormScreen } from './form/ClientFormScreen';
export { ClientsScreen } from './list/ClientsScreen';
