import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countDaysBetween } from '@/domain/dates';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { toLocalDate } from '@/domain/time-zones';
import { formatCount, joinNames, useFormatter } from '@/shared/format';
import { PhotoThumbnail } from '@/shared/photos';
import { useIsNarrowScreen } from '@/shared/planning';
import { describeSubject } from '@/shared/records/describe-subject';
import { createThemedStyles, radius, sizes, useTheme } from '@/shared/theme';
import { Button, ListRow, Text, type Icon } from '@/shared/ui';
import type { Deletion } from '@/storage/sync-reports/recently-deleted';

const TILE_SIZE = 44;
const EXPIRY_WARNING_DAY_COUNT = 3;

interface DeletionRowProps {
  deletion: Deletion;
  onRestore(): void;
}

export function DeletionRow({ deletion, onRestore }: DeletionRowProps): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { subject } = deletion;
  const { icon, title, detail } = describeSubject(subject, formatter);
  const descendants = deletion.descendantCounts.map(({ entity, recordCount }) => formatCount(recordCount, entity));
  const elapsedDayCount = countDaysBetween(toLocalDate(deletion.deletedAt, formatter.timeZone), formatter.today);
  const remainingDayCount = TOMBSTONE_RETENTION_DAYS - elapsedDayCount;
  return (
    <ListRow
      leading={
        subject.entity === 'photo' ? (
          <PhotoThumbnail photo={subject.record} size={TILE_SIZE} hasBadges={false} />
        ) : (
          !isNarrow && <IconTile icon={icon} />
        )
      }
      title={title}
      subtitle={descendants.length > 0 ? `${detail}\nWith ${joinNames(descendants)}` : detail}
      action={
        <Button label="Restore" aria-label={`Restore ${title}`} variant="secondary" isCompact onPress={onRestore} />
      }
    >
      <Text variant="caption" tone={remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'warning' : 'secondary'}>
        {remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'Last day'}
      </Text>
    </ListRow>
  );
}

function IconTile({ icon: TileIcon }: { icon: Icon }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <TileIcon size={sizes.icon} color={useTheme().colours.textSecondary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    backgroundColor: colours.surface,
  },
}));
