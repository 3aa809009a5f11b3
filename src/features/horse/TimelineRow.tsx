import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Hoof } from '@/domain/horses/hooves';
import { formatVisitGap, type TimelineEntry } from '@/domain/visits/visit-timeline';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';
import { ClampedText, Text, Touchable } from '@/shared/ui';
import { PhotoGrid } from './PhotoGrid';
import { describeHoofWork, describeVisitWork } from './visit-text';
import { VisitBadges } from './VisitBadges';

const RAIL_WIDTH = 24;
const DOT_DIAMETER = 12;

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Limits the work and the changes to one hoof. */
  hoof: Hoof | null;
  isPending: boolean;
}

export const TimelineRow = memo(function TimelineRow({ entry, hoof, isPending }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatLongDateWithYear } = useFormatter();
  const { visit, photos, previousVisitDate } = entry;
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, visit.keepsDueDate && styles.hollowDot]} />
        {previousVisitDate && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <Touchable onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })} style={styles.summary}>
          <View style={styles.title}>
            <Text variant="bodyStrong">{formatLongDateWithYear(visit.date)}</Text>
            <Text variant="caption" tone="secondary">
              {formatVisitGap(previousVisitDate, visit.date)}
            </Text>
          </View>
          <Text variant="secondary" tone="secondary">
            {(hoof && describeHoofWork(visit, hoof)) || describeVisitWork(visit)}
          </Text>
          {!!visit.notes && (
            <ClampedText variant="secondary" numberOfLines={4}>
              {visit.notes}
            </ClampedText>
          )}
          <VisitBadges entry={entry} hoof={hoof} isPending={isPending} />
        </Touchable>
        <PhotoGrid photos={photos} columnCount={4} indent={RAIL_WIDTH} isSingleRow />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row' },
  rail: { width: RAIL_WIDTH, paddingTop: 5 },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radius.round, backgroundColor: colours.accent },
  hollowDot: { borderWidth: 2, borderColor: colours.accent, backgroundColor: colours.background },
  line: { flex: 1, width: 2, marginTop: 5, marginLeft: DOT_DIAMETER / 2 - 1, backgroundColor: colours.divider },
  content: { flex: 1, gap: spacing.sm, paddingBottom: 20 },
  summary: { minHeight: sizes.touchTarget, gap: spacing.xs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
