import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate, TimeOfDay } from '@/domain/dates';
import type { Hoof, HoofSection } from '@/domain/horses/hooves';
import type { LoadoutRangeName } from '@/domain/loadout/loadout-ranges';

export type TabParams = {
  Hub: undefined;
  Calendar: { date: CalendarDate } | undefined;
  Clients: undefined;
  Loadout: { range: LoadoutRangeName } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ClientDetail: { clientId: string };
  ClientForm: { clientId: string } | undefined;
  HorseForm: { clientId: string; horseId?: string };

  HorseDetail: { horseId: string };
  ShoePicker: { horseId: string };
  /** `visitId` edits a visit; `appointmentId` alone starts at its first horse that is not logged. */
  LogVisit: { horseId?: string; appointmentId?: string; visitId?: string };
  VisitDetail: { visitId: string };
  HoofGallery: { horseId: string; hoof: Hoof };

  /** Without `visitId`, photos go to the tray; `draftKey` also lists them in that draft of Log visit. */
  Capture:
    { horseId?: string; visitId?: string; draftKey?: string; section?: HoofSection; guidePhotoId?: string } | undefined;
  Tray: undefined;

  PhotoViewer: { photoIds: string[]; initialPhotoId: string };
  Markup: { photoId: string };
  Compare: { horseId: string; section?: HoofSection };

  AppointmentDetail: { appointmentId: string };
  AppointmentForm:
    | { appointmentId?: string; clientId?: string; horseIds?: string[]; date?: CalendarDate; time?: TimeOfDay }
    | undefined;
  NextAppointment: { appointmentId: string };
  Reminders: undefined;
  ReminderTemplate: undefined;

  Overdue: undefined;
  RestOfWeek: { firstSection: 'due' } | undefined;

  Sync: undefined;
  RecentlyDeleted: undefined;

  Import: undefined;
  Export: undefined;

  Subscription: undefined;
  Equipment: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StackParams {}
  }
}
