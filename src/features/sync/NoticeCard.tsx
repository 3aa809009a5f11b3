import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStoreWrite } from '@/queries/store-query';
import { Button, ButtonRow, Text } from '@/shared/ui';
import { dismissNotice, type FlaggedChange } from '@/storage/sync-reports/sync-report';
import { ChangeCard } from './ChangeCard';

const JOINED_DELETION = {
  message:
    'What it belongs to was deleted on another device, so it went to Recently deleted too. Restoring brings back both.',
  routeName: 'RecentlyDeleted',
} as const;

const MOVED_TO_TRAY = {
  message: 'Its horse or visit is no longer in your book, so it moved to Unassigned photos.',
  routeName: 'Tray',
} as const;

export function NoticeCard({ notice }: { notice: FlaggedChange }): ReactElement {
  const navigation = useNavigation();
  const dismiss = useStoreWrite(dismissNotice);
  const { message, routeName } = notice.code === 'parent_deleted' ? JOINED_DELETION : MOVED_TO_TRAY;
  return (
    <ChangeCard subject={notice.subject}>
      <Text variant="secondary">{message}</Text>
      <ButtonRow>
        <Button label="Dismiss" variant="neutral" isCompact onPress={() => dismiss.mutate(notice)} />
        <Button label="Show me" variant="secondary" isCompact onPress={() => navigation.navigate(routeName)} />
      </ButtonRow>
    </ChangeCard>
  );
}
