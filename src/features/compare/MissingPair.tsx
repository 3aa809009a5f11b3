import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { chooseSection, type DatedPhoto } from '@/domain/photos/photo-comparison';
import { describeSection, type PhotoSection } from '@/domain/photos/photos';
import type { ComparedHorse } from '@/queries/photo-comparison';
import { useFormatter } from '@/shared/format';
import { EmptyState } from '@/shared/ui';

interface MissingPairProps {
  horse: ComparedHorse;
  section: PhotoSection;
  onlyPhoto: DatedPhoto | null;
  onSectionChange(section: PhotoSection): void;
}

/** Says what to do when `section` has fewer than two photos. */
export function MissingPair({ horse, section, onlyPhoto, onSectionChange }: MissingPairProps): ReactElement {
  const navigation = useNavigation();
  const { formatLongDate } = useFormatter();
  const sectionName = describeSection(section)?.toLowerCase();
  const otherSection = horse.summaries.some(({ photoCount }) => photoCount > 1) ? chooseSection(horse.summaries) : null;
  return (
    <EmptyState
      icon={Images}
      title={onlyPhoto ? 'One more photo needed' : 'No photos to compare'}
      message={
        onlyPhoto
          ? `${horse.name} has one photo of the ${sectionName}, from ${formatLongDate(onlyPhoto.date)}. Take another at the next visit to see what has changed.`
          : `Photograph ${horse.name}'s ${sectionName} at two visits to see what has changed.`
      }
      action={{ label: 'Log visit with photos', onPress: () => navigation.navigate('LogVisit', { horseId: horse.id }) }}
      secondaryAction={
        otherSection
          ? {
              label: `Compare ${describeSection(otherSection)?.toLowerCase()}`,
              onPress: () => onSectionChange(otherSection),
            }
          : undefined
      }
    />
  );
}
