import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HOOF_VIEW_NAMES, HOOF_VIEWS, HOOVES, isHoof } from '@/domain/horses/hooves';
import { changeSection, type SectionSummary } from '@/domain/photos/photo-comparison';
import { toHoofAndView, type PhotoSection } from '@/domain/photos/photos';
import { formatCount } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Chip, OptionSheet } from '@/shared/ui';

/** At the default text size. Without a flex basis, Yoga would give this row of growing chips the whole line. */
const MIN_HOOF_ROW_WIDTH = 180;
/** Fits the longest view name, so that the hoof chips keep their positions when the view changes. */
const VIEW_CHIP_WIDTH = 96;

function getSectionKey({ section, hoofView }: PhotoSection): string {
  return `${section} ${hoofView}`;
}

/** Lists every view of the chosen hoof, then the sections of photos that have a view but no hoof. */
function listViewChoices(summaries: readonly SectionSummary[], value: PhotoSection): PhotoSection[] {
  const hoofViews = isHoof(value.section) ? [null, ...HOOF_VIEWS] : [];
  return [
    ...hoofViews.map((hoofView) => ({ section: value.section, hoofView })),
    ...summaries.filter(({ section }) => !isHoof(section)).map(({ section }) => ({ section, hoofView: null })),
  ];
}

function describePhotoCount(summaries: readonly SectionSummary[], { section, hoofView }: PhotoSection): string {
  const totalCount = summaries
    .filter((summary) => summary.section === section && (hoofView === null || summary.hoofView === hoofView))
    .reduce((total, { photoCount }) => total + photoCount, 0);
  return totalCount > 0 ? formatCount(totalCount, 'photo') : 'No photos';
}

function getViewName(section: PhotoSection): string {
  const { view } = toHoofAndView(section);
  return view ? HOOF_VIEW_NAMES[view] : 'Any view';
}

interface SectionChooserProps {
  summaries: readonly SectionSummary[];
  value: PhotoSection;
  onChange(section: PhotoSection): void;
}

export function SectionChooser({ summaries, value, onChange }: SectionChooserProps): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const choices = listViewChoices(summaries, value);
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Hoof" style={[styles.hooves, { flexBasis: MIN_HOOF_ROW_WIDTH * fontScale }]}>
        {HOOVES.map((hoof) => (
          <Chip
            key={hoof}
            label={hoof}
            role="radio"
            isSelected={hoof === value.section}
            onPress={() => onChange(changeSection(summaries, value, hoof))}
            style={[styles.chip, styles.hoofChip]}
          />
        ))}
      </View>
      <Chip
        label={toHoofAndView(value).view ? getViewName(value) : 'View'}
        aria-label={`View, ${getViewName(value)}`}
        hasChevron
        onPress={() => setSheetOpen(true)}
        style={[styles.chip, { minWidth: VIEW_CHIP_WIDTH * fontScale }]}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="View"
        options={choices.map((choice) => ({
          value: getSectionKey(choice),
          label: isHoof(choice.section) ? getViewName(choice) : `${getViewName(choice)}, hoof not given`,
          description: describePhotoCount(summaries, choice),
        }))}
        value={getSectionKey(value)}
        onSelect={(key) => onChange(choices.find((choice) => getSectionKey(choice) === key) ?? value)}
        onClose={() => setSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  hooves: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 6 },
  chip: { paddingHorizontal: spacing.sm, gap: spacing.xxs },
  hoofChip: { flex: 1, minWidth: 40, paddingHorizontal: 0 },
});
