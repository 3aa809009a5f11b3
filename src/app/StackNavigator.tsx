import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AppointmentDetailScreen, AppointmentFormScreen, NextAppointmentScreen } from '@/features/appointments';
import { CaptureScreen } from '@/features/capture';
import { ClientDetailScreen, ClientFormScreen } from '@/features/clients';
import { ExportScreen } from '@/features/export';
import { CompareScreen } from '@/features/compare';
import { HoofGalleryScreen, HorseDetailScreen, VisitDetailScreen } from '@/features/horse';
import { HorseFormScreen } from '@/features/horse-form';
import { ImportScreen } from '@/features/import';
import { LogVisitScreen } from '@/features/log-visit';
import { OverdueScreen } from '@/features/overdue';
import { MarkupScreen, PhotoViewerScreen } from '@/features/photo-viewer';
import { RecentlyDeletedScreen } from '@/features/recently-deleted';
import { RemindersScreen, ReminderTemplateScreen } from '@/features/reminders';
import { RestOfWeekScreen } from '@/features/rest-of-week';
import { ShoePickerScreen } from '@/features/shoe-picker';
import { ChangePasswordScreen, DeleteAccountScreen, EquipmentScreen, PrivacyScreen } from '@/features/settings';
import { SubscriptionGate, SubscriptionScreen } from '@/features/subscription';
import { SyncScreen } from '@/features/sync';
import { TrayScreen } from '@/features/tray';
import type { StackParams } from '@/shared/navigation/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** `getComponent` defers loading a screen's modules until it is first opened. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ClientDetail" getComponent={() => ClientDetailScreen} />
      <Stack.Screen name="HorseDetail" getComponent={() => HorseDetailScreen} />
      <Stack.Screen name="VisitDetail" getComponent={() => VisitDetailScreen} />
      <Stack.Screen name="HoofGallery" getComponent={() => HoofGalleryScreen} />
      {/* These two drag horizontally, which iOS would otherwise take as a swipe back. */}
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="Compare" getComponent={() => CompareScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="AppointmentDetail" getComponent={() => AppointmentDetailScreen} />
      <Stack.Screen
        name="NextAppointment"
        getComponent={() => NextAppointmentScreen}
        options={{ presentation: 'containedTransparentModal', animation: 'none' }}
      />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="Overdue" getComponent={() => OverdueScreen} />
      <Stack.Screen name="RestOfWeek" getComponent={() => RestOfWeekScreen} />
      <Stack.Screen name="Tray" getComponent={() => TrayScreen} />
      <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
      <Stack.Screen name="Equipment" getComponent={() => EquipmentScreen} />
      <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />

      {/* Screens that edit. For a lapsed farrier, navigating to one opens the subscribe prompt instead. */}
      <Stack.Group
        screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        screenLayout={({ children }) => <SubscriptionGate>{children}</SubscriptionGate>}
      >
        <Stack.Screen name="ClientForm" getComponent={() => ClientFormScreen} />
        <Stack.Screen name="HorseForm" getComponent={() => HorseFormScreen} />
        <Stack.Screen name="ShoePicker" getComponent={() => ShoePickerScreen} />
        <Stack.Screen name="LogVisit" getComponent={() => LogVisitScreen} />
        <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
        <Stack.Screen name="Markup" getComponent={() => MarkupScreen} />
        <Stack.Screen name="AppointmentForm" getComponent={() => AppointmentFormScreen} />
        <Stack.Screen name="ReminderTemplate" getComponent={() => ReminderTemplateScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
