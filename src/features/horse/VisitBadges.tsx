import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hoof } from '@/domain/horses/hooves';
import { describeShoeChanges } from '@/domain/horses/shoe-changes';
import { listPhotoTags, type TimelineEntry } from '@/domain/visits/visit-timeline';
import { joinCountsToNouns } from '@/shared/format';
import { PhotoTagBadge } from '@/shared/photos';
import { Badge, PendingBadge } from '@/shared/ui';

interface VisitBadgesProps {
  entry: TimelineEntry;
  /** Limits the shoeing changes to one hoof. */
  hoof?: Hoof | null;
  isPending: boolean;
}

/** What changed in the shoeing, and the tags of the visit's photos. */
export function VisitBadges({ entry, hoof = null, isPending }: VisitBadgesProps): ReactElement | null {
  const { visit, photos, previousShoes } = entry;
  const shoes = visit.shoesUsed.filter((shoe) => hoof === null || shoe.hoof === hoof);
  const changes = describeShoeChanges(previousShoes, shoes);
  const tags = listPhotoTags(photos);
  if (changes.length + tags.length === 0 && !visit.keepsDueDate && !isPending) return null;
  return (
    <View style={styles.badges}>
      {changes.map((change) => (
        <Badge key={change} label={joinCountsToNouns(change)} tone="accent" icon={ArrowLeftRight} />
      ))}
      {tags.map((tag) => (
        <PhotoTagBadge key={tag} tag={tag} />
      ))}
      {visit.keepsDueDate && <Badge label="Due date kept" />}
      {isPending && <PendingBadge />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
