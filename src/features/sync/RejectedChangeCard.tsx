import { useState, type ReactElement } from 'react';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { useAccount } from '@/queries/account-context';
import { useStoreWrite } from '@/queries/store-query';
import { Button, ButtonRow, ConfirmSheet, Text } from '@/shared/ui';
import { discardRejectedOps, retryRejectedOps } from '@/storage/queue/rejected-ops';
import type { FlaggedChange } from '@/storage/sync-reports/sync-report';
import { ChangeCard } from './ChangeCard';
import { MoveVisitButton } from './MoveVisitButton';

const REJECTION_REASONS: Record<string, string> = {
  subscription_required: 'Made after your trial or subscription ended. It uploads as soon as you subscribe.',
  record_purged: `It was deleted on another device more than ${TOMBSTONE_RETENTION_DAYS} days ago, so it can no longer be changed.`,
  parent_missing: 'The client or horse it belongs to is no longer in your book.',
};

const DEFAULT_REJECTION_REASON = "Something in it couldn't be accepted. Open it, check it and save it again.";

export function RejectedChangeCard({ change }: { change: FlaggedChange }): ReactElement {
  const { sync } = useAccount();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const retry = useStoreWrite(retryRejectedOps, { onSuccess: sync.scheduleSync });
  const discard = useStoreWrite(discardRejectedOps, { onSuccess: sync.scheduleSync });
  return (
    <ChangeCard subject={change.subject}>
      <Text variant="secondary" tone="danger">
        {REJECTION_REASONS[change.code] ?? DEFAULT_REJECTION_REASON}
      </Text>
      {change.entity === 'visit' && change.code === 'parent_missing' && <MoveVisitButton visitId={change.entityId} />}
      <ButtonRow>
        <Button label="Discard" variant="neutral" isCompact onPress={() => setIsConfirmingDiscard(true)} />
        <Button label="Retry" variant="neutral" isCompact onPress={() => retry.mutate(change)} />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard this change?"
        message="It is only on this phone, so it can't be brought back."
        confirmLabel="Discard change"
        isDestructive
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          discard.mutate(change);
        }}
      />
    </ChangeCard>
  );
}
