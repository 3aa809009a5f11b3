import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, useTheme } from '@/shared/theme';
import { Horseshoe, ListRow, SectionHeader } from '@/shared/ui';

const BENEFITS = [
  { icon: Horseshoe, title: 'Every client and horse', subtitle: 'No limits, with or without signal' },
  { icon: CalendarCheck, title: 'Diary, due dates and loadout', subtitle: 'Plan the week and miss no horse' },
  { icon: Camera, title: 'Hoof photos', subtitle: 'Taken, marked up and kept safe' },
  { icon: MessageSquareText, title: 'Text reminders', subtitle: "Tomorrow's clients in one tap" },
];

export function Benefits(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View>
      <SectionHeader title="What a subscription gives you" />
      {BENEFITS.map(({ icon: BenefitIcon, ...text }) => (
        <ListRow
          key={text.title}
          {...text}
          leading={
            <View style={styles.tile}>
              <BenefitIcon size={sizes.icon} color={colours.accent} />
            </View>
          }
          hasDivider={false}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  tile: { padding: 9, borderRadius: radius.control, backgroundColor: colours.accentSurface },
}));
