import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { typography } from '@/shared/theme';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Divider,
  EmptyState,
  ErrorState,
  Header,
  Horseshoe,
  ListRow,
  PendingBadge,
  ProgressBar,
  SectionHeader,
  Skeleton,
  Text,
  type TextVariant,
} from '@/shared/ui';
import { GalleryRow, GallerySection, showPressedToast } from './GallerySection';

const TEXT_VARIANTS = Object.keys(typography) as TextVariant[];

export function ContentSamples(): ReactElement {
  return (
    <>
      <GallerySection title="Headers and rows">
        <Header title="Reminders" action={{ label: 'Template', onPress: showPressedToast }} />
        <Divider />
        <View>
          <SectionHeader title="3 stops · 6 horses" action={{ label: 'Rest of week', onPress: showPressedToast }} />
          <ListRow
            title="Hannah Price"
            subtitle="Malvern · 3 horses"
            leading={<Avatar name="Hannah Price" clientId="1" />}
            trailing={<PendingBadge />}
            onPress={showPressedToast}
          />
          <ListRow
            title="Captain"
            subtitle="Due Thursday 14 Jan"
            leading={<Avatar name="Captain" clientId="4" kind="horse" />}
            action={<Button label="Book" variant="secondary" isCompact onPress={showPressedToast} />}
          />
          <ListRow title="Loadout" icon={Truck} value="8 horses" hasChevron onPress={showPressedToast} />
        </View>
      </GallerySection>
      <GallerySection title="Status">
        <GalleryRow>
          <Badge label="Done" tone="accent" icon={Check} />
          <Badge label="2 overdue" tone="danger" />
          <Badge label="Otto: kicks with left hind" tone="warning" icon={TriangleAlert} />
          <Horseshoe size={36} />
          <Horseshoe size={36} variant="dotted" />
        </GalleryRow>
        <Banner
          message="Trial ended. View only."
          icon={Lock}
          action={{ label: 'Subscribe', onPress: showPressedToast }}
        />
        <ProgressBar label="Packed" progress={3 / 8} />
        <Skeleton rowCount={2} />
        <EmptyState
          title="Start your book"
          message="Add a client and their horses, and you'll see who is due each morning."
          action={{ label: 'Add your first client', onPress: showPressedToast }}
          secondaryAction={{ label: 'Import from a spreadsheet', onPress: showPressedToast }}
        />
        <ErrorState onRetry={showPressedToast} />
      </GallerySection>
      <GallerySection title="Text">
        {TEXT_VARIANTS.map((variant) => (
          <Text key={variant} variant={variant}>
            {variant}
          </Text>
        ))}
      </GallerySection>
    </>
  );
}
