export { LapsedBannerProvider } from './LapsedBannerProvider';
export { PlanCard } from './PlanCard';
export { SubscribePrompt } from './SubscribePrompt';
export { SubscriptionGate } from './SubscriptionGate';
export { SubscriptionScreen } from './SubscriptionScreen';
export { TrialNotice } from './TrialNotice';
