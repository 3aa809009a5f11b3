import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { StoreOutcome } from '@/queries/billing';
import type { Tone } from '@/shared/theme';
import { Banner, type Icon } from '@/shared/ui';

const NOTICES: Record<StoreOutcome, { tone: Tone; icon: Icon; message: string }> = {
  purchased: { tone: 'accent', icon: CircleCheck, message: "You're subscribed. Thank you." },
  restored: { tone: 'accent', icon: CircleCheck, message: 'Your subscription is restored.' },
  cancelled: { tone: 'neutral', icon: Info, message: "Cancelled. You haven't been charged." },
  pending: {
    tone: 'warning',
    icon: Clock,
    message: 'Waiting for the payment to be approved. Your subscription starts as soon as it is.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    message: 'Nothing to restore. Check that this phone uses the store account you subscribed with.',
  },
  otherAccount: {
    tone: 'warning',
    icon: CircleAlert,
    message: 'This subscription belongs to another Pritchel account. Sign in with that email to use it.',
  },
  expiredReceipt: { tone: 'neutral', icon: Info, message: 'That subscription has ended or was refunded.' },
  invalidReceipt: {
    tone: 'danger',
    icon: CircleAlert,
    message: "We couldn't confirm that purchase with the store. Try Restore purchases.",
  },
  unverified: {
    tone: 'warning',
    icon: CloudOff,
    message: "The store has your subscription, but we couldn't confirm it yet. Try Restore purchases in a moment.",
  },
  needsConnection: { tone: 'warning', icon: CloudOff, message: 'Needs connection. Find some signal, then try again.' },
  storeFailed: { tone: 'danger', icon: CircleAlert, message: "The store couldn't finish that. Try again in a moment." },
};

export function OutcomeNotice({ outcome }: { outcome: StoreOutcome }): ReactElement {
  return <Banner {...NOTICES[outcome]} />;
}
