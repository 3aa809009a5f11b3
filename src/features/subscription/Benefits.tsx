import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Horseshoe, ListRow, SectionHeader } from '@/shared/ui';

const BENEFITS = [
  { icon: Horseshoe, title: 'Every client and horse', subtitle: 'No limits, with or without signal' },
  { icon: CalendarCheck, title: 'Diary and due dates', subtitle: 'Book, log visits and miss no horse' },
  { icon: Camera, title: 'Hoof photos', subtitle: 'Take them, mark them up, keep them safe' },
  { icon: MessageSquareText, title: 'Text reminders', subtitle: "Tomorrow's clients in one tap" },
  { icon: Truck, title: 'Van loadout', subtitle: 'Tick off the shoes for the week' },
];

export function Benefits(): ReactElement {
  return (
    <View>
      <SectionHeader title="What a subscription gives you" />
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} hasDivider={false} />
      ))}
    </View>
  );
}
