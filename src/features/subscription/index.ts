export { SubscriptionGate } from './SubscriptionGate';
