import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimelineFilter } from '@/domain/visits/visit-timeline';
import { PhotoTagChips } from '@/shared/photos';
import { HOOF_OPTIONS } from '@/shared/records/hoof-options';
import { sizes, spacing } from '@/shared/theme';
import { Button, ChipGroup, IconButton, SearchField, Text } from '@/shared/ui';

interface TimelineHeaderProps {
  horseId: string;
  hasVisits: boolean;
  filter: TimelineFilter;
  isFilterOpen: boolean;
  onToggleFilter(): void;
  onChangeFilter(filter: TimelineFilter): void;
}

export function TimelineHeader({
  horseId,
  hasVisits,
  filter,
  isFilterOpen,
  onToggleFilter,
  onChangeFilter,
}: TimelineHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="section" style={styles.title}>
          Visit history
        </Text>
        {hasVisits && (
          <View style={styles.actions}>
            <IconButton
              label="Search and filter"
              icon={isFilterOpen ? X : Search}
              isSelected={isFilterOpen}
              onPress={onToggleFilter}
            />
            <IconButton
              label="Hoof gallery"
              icon={Images}
              onPress={() => navigation.navigate('HoofGallery', { horseId, hoof: filter.hoof ?? 'LF' })}
            />
            <Button
              label="Compare"
              variant="text"
              isCompact
              onPress={() => navigation.navigate('Compare', { horseId, section: filter.hoof ?? undefined })}
              style={styles.compare}
            />
          </View>
        )}
      </View>
      {isFilterOpen && (
        <View style={styles.filters}>
          <SearchField
            label="Search notes"
            placeholder="Search the notes"
            value={filter.searchText}
            onChangeText={(searchText) => onChangeFilter({ ...filter, searchText })}
          />
          <ChipGroup
            label="Hoof"
            isLabelHidden
            options={HOOF_OPTIONS}
            columnCount={4}
            value={filter.hoof}
            onSelect={(hoof) => onChangeFilter({ ...filter, hoof: hoof === filter.hoof ? null : hoof })}
          />
          <PhotoTagChips
            role="radio"
            selectedTags={filter.tag ? [filter.tag] : []}
            onPress={(tag) => onChangeFilter({ ...filter, tag: tag === filter.tag ? null : tag })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  compare: { marginLeft: spacing.sm },
  filters: { gap: spacing.sm, paddingBottom: spacing.lg },
});
