import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOOF_NAMES, HOOF_VIEW_NAMES, HOOF_VIEWS, type Hoof, type HoofView } from '@/domain/horses/hooves';
import type { Horse, Photo } from '@/domain/records';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { visitQueries } from '@/queries/visits';
import { joinDetails, useFormatter } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation/routes';
import { HOOF_OPTIONS } from '@/shared/records/hoof-options';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import {
  ChipGroup,
  ClampedText,
  EmptyState,
  GridSkeleton,
  Header,
  ListRow,
  MaxFontScaleContext,
  QueryView,
  Screen,
  SegmentedControl,
  VirtualList,
} from '@/shared/ui';
import type { HoofHistoryEntry } from '@/storage/photos/hoof-history';
import { PhotoGrid } from './PhotoGrid';
import { describeHoofWork } from './visit-text';

const VIEW_OPTIONS: { value: HoofView | 'all'; label: string }[] = [
  { value: 'all', label: 'All' },
  ...HOOF_VIEWS.map((view) => ({ value: view, label: HOOF_VIEW_NAMES[view] })),
];

const SKELETON_ROWS = [
  { height: 18, width: 170 },
  { height: 108, columnCount: 3 },
  { height: 18, width: 170 },
  { height: 108, columnCount: 3 },
];

export function HoofGalleryScreen({ route, navigation }: ScreenProps<'HoofGallery'>): ReactElement {
  const query = useStoreQuery(recordQueries.byId('horse', route.params.horseId));
  return (
    <QueryView
      query={query}
      recordName="horse"
      skeleton={<GridSkeleton rows={[{ height: 48, columnCount: 4 }, { height: 48 }, ...SKELETON_ROWS]} />}
      renderFallback={(state) => <Screen header={<Header />}>{state}</Screen>}
    >
      {(horse) => (
        <HoofGallery horse={horse} hoof={route.params.hoof} onSelectHoof={(hoof) => navigation.setParams({ hoof })} />
      )}
    </QueryView>
  );
}

interface HoofGalleryProps {
  horse: Horse;
  hoof: Hoof;
  onSelectHoof(hoof: Hoof): void;
}

function HoofGallery({ horse, hoof, onSelectHoof }: HoofGalleryProps): ReactElement {
  const navigation = useNavigation();
  const [view, setView] = useState<HoofView | 'all'>('all');
  const query = useStoreQuery(visitQueries.hoofHistory(horse.id, hoof, view === 'all' ? null : view), {
    keepsPreviousValue: true,
  });
  const entries = query.data ?? [];
  const allPhotos = entries.flatMap(({ photos }) => photos);
  const hoofName = HOOF_NAMES[hoof].toLowerCase();
  const openCompare = () => navigation.navigate('Compare', { horseId: horse.id, section: hoof });
  return (
    <Screen
      isScrollable={false}
      header={<Header title={joinDetails([horse.name, hoof])} action={{ label: 'Compare', onPress: openCompare }} />}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.controls}>
          <ChipGroup
            label="Hoof"
            isLabelHidden
            options={HOOF_OPTIONS}
            columnCount={4}
            value={hoof}
            onSelect={onSelectHoof}
          />
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
      </MaxFontScaleContext>
      <VirtualList
        key={hoof + view}
        data={entries}
        keyExtractor={({ visit }) => visit.id}
        renderItem={({ item }) => <HoofHistoryRow entry={item} hoof={hoof} viewerPhotos={allPhotos} />}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<GridSkeleton rows={SKELETON_ROWS} />}>
            {() => (
              <View style={styles.empty}>
                <EmptyState
                  icon={Camera}
                  title={view === 'all' ? `No photos of the ${hoofName}` : 'No photos from this angle'}
                  message="Take one when you log a visit, and you can watch this hoof change over time."
                  action={view === 'all' ? undefined : { label: 'Show all views', onPress: () => setView('all') }}
                />
              </View>
            )}
          </QueryView>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

interface HoofHistoryRowProps {
  entry: HoofHistoryEntry;
  hoof: Hoof;
  viewerPhotos: readonly Photo[];
}

function HoofHistoryRow({ entry: { visit, photos }, hoof, viewerPhotos }: HoofHistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatLongDateWithYear } = useFormatter();
  return (
    <View style={styles.row}>
      <ListRow
        title={formatLongDateWithYear(visit.date)}
        subtitle={describeHoofWork(visit, hoof)}
        hasChevron
        hasDivider={false}
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      >
        {!!visit.notes && (
          <ClampedText variant="secondary" numberOfLines={2}>
            {visit.notes}
          </ClampedText>
        )}
      </ListRow>
      <PhotoGrid photos={photos} viewerPhotos={viewerPhotos} columnCount={photos.length > 2 ? 3 : 2} isHoofKnown />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  empty: { paddingTop: spacing.xxl },
  row: { paddingBottom: spacing.sm },
});
