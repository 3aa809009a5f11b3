import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Image from 'lucide-react-native/icons/image';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import { HOOF_NAMES } from '@/domain/horses/hooves';
import { describeSection } from '@/domain/photos/photos';
import { joinDetails, type Formatter } from '@/shared/format';
import { Horseshoe, type Icon } from '@/shared/ui';
import type { RecordSubject } from '@/storage/sync-reports/record-subjects';

export interface SubjectDescription {
  icon: Icon;
  title: string;
  detail: string;
}

/** Names a record of any entity in the farrier's words. */
export function describeSubject(subject: RecordSubject, formatter: Formatter): SubjectDescription {
  const { entity, record, parentName } = subject;
  const formatTitle = (noun: string, preposition: string) =>
    parentName ? `${noun} ${preposition} ${parentName}` : noun;
  switch (entity) {
    case 'client':
      return { icon: User, title: record.name, detail: joinDetails(['Client', record.town]) };
    case 'horse':
      return { icon: Horseshoe, title: record.name, detail: joinDetails(['Horse', parentName]) };
    case 'shoeConfig':
      return { icon: Horseshoe, title: formatTitle('Shoes', 'for'), detail: HOOF_NAMES[record.hoof] };
    case 'appointment':
      return {
        icon: CalendarDays,
        title: formatTitle('Appointment', 'with'),
        detail: formatter.formatDateTime(record.start),
      };
    case 'visit':
      return { icon: ClipboardList, title: formatTitle('Visit', 'to'), detail: formatter.formatLongDate(record.date) };
    case 'photo':
      return {
        icon: Image,
        title: formatTitle('Photo', 'of'),
        detail: joinDetails([describeSection(record), formatter.formatDateTime(record.takenAt)]),
      };
    case 'loadoutItem':
      return { icon: Truck, title: 'Loadout', detail: record.label };
    case 'settings':
      return { icon: Settings, title: 'Settings', detail: 'Your account' };
    case 'syncConflict':
      return { icon: RefreshCw, title: 'Replaced edit', detail: 'Dealt with' };
  }
}
