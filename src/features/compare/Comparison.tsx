import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HoofSection } from '@/domain/horses/hooves';
import { chooseSection, formatTimeApart, getPhotoPair, type PhotoPair } from '@/domain/photos/photo-comparison';
import { formatTagNames } from '@/domain/photos/photo-tags';
import { describeSection } from '@/domain/photos/photos';
import { useSettings } from '@/queries/account-context';
import { comparisonQueries, type ComparedHorse } from '@/queries/photo-comparison';
import { useStoreQuery } from '@/queries/store-query';
import { joinDetails, useFormatter } from '@/shared/format';
import { useSharePhotos } from '@/shared/photo-drawing';
import { spacing } from '@/shared/theme';
import { Header, QueryView, Screen, SegmentedControl, SwitchRow } from '@/shared/ui';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { DateStrip } from './DateStrip';
import { MissingPair } from './MissingPair';
import { PairCaptions } from './PairCaptions';
import { SectionChooser } from './SectionChooser';
import { SideBySideView } from './SideBySideView';
import { SliderView } from './SliderView';

const LAYOUT_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
] as const;

interface ComparisonProps {
  horse: ComparedHorse;
  requestedSection?: HoofSection;
}

export function Comparison({ horse, requestedSection }: ComparisonProps): ReactElement {
  const { formatLongDateWithYear } = useFormatter();
  const { displayName } = useSettings();
  const [section, setSection] = useState(() => chooseSection(horse.summaries, requestedSection));
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [layout, setLayout] = useState<(typeof LAYOUT_OPTIONS)[number]['value']>('sideBySide');
  const [hasMarkup, setHasMarkup] = useState(true);
  const historyQuery = useStoreQuery(comparisonQueries.history(horse.id, section), { keepsPreviousValue: true });
  const pair = getPhotoPair(historyQuery.data ?? [], chosenIds);
  const sharing = useSharePhotos();
  const PairView = layout === 'slider' ? SliderView : SideBySideView;

  function sharePair(sharedPair: PhotoPair): void {
    sharing.mutate({
      title: horse.name,
      subtitle: joinDetails([
        describeSection(section),
        formatTimeApart(sharedPair),
        displayName && `Farrier: ${displayName}`,
      ]),
      panels: [sharedPair.earlier, sharedPair.later].map(({ photo, date }) => ({
        photo,
        caption: formatLongDateWithYear(date),
        detail: formatTagNames(photo.tags),
      })),
      hasMarkup,
    });
  }

  const shareAction = pair && {
    label: 'Share',
    icon: Share,
    isDisabled: sharing.isPending,
    onPress: () => sharePair(pair),
  };
  return (
    <Screen header={<Header title="Compare" action={shareAction ?? undefined} />} contentStyle={styles.content}>
      <SectionChooser summaries={horse.summaries} value={section} onChange={setSection} />
      <QueryView query={historyQuery} skeleton={<ComparisonSkeleton />}>
        {(history) =>
          pair ? (
            <>
              <SegmentedControl label="Layout" options={LAYOUT_OPTIONS} value={layout} onChange={setLayout} />
              <PairView key={describeSection(section)} pair={pair} hasMarkup={hasMarkup} />
              <PairCaptions history={history} pair={pair} onChoose={setChosenIds} />
              <DateStrip key={history[0]?.photo.id} history={history} pair={pair} onChoose={setChosenIds} />
              {history.some(({ photo }) => photo.markup.length > 0) && (
                <SwitchRow label="Show markup" value={hasMarkup} onChange={setHasMarkup} />
              )}
            </>
          ) : (
            <MissingPair horse={horse} section={section} onlyPhoto={history[0] ?? null} onSectionChange={setSection} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
