import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ClientDetailScreen, ClientFormScreen } from '@/features/clients';
import { HorseFormScreen } from '@/features/horse-form';
import { OverdueScreen } from '@/features/overdue';
import { RecentlyDeletedScreen } from '@/features/recently-deleted';
import { RestOfWeekScreen } from '@/features/rest-of-week';
import { SubscriptionGate } from '@/features/subscription';
import { SyncScreen } from '@/features/sync';
import type { StackParams } from '@/shared/navigation/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** `getComponent` defers loading a screen's modules until it is first opened. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ClientDetail" getComponent={() => ClientDetailScreen} />
      <Stack.Screen name="Overdue" getComponent={() => OverdueScreen} />
      <Stack.Screen name="RestOfWeek" getComponent={() => RestOfWeekScreen} />
      <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />

      {/* Screens that edit. A lapsed farrier gets the subscribe prompt in their place. */}
      <Stack.Group
        screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        screenLayout={({ children }) => <SubscriptionGate>{children}</SubscriptionGate>}
      >
        <Stack.Screen name="ClientForm" getComponent={() => ClientFormScreen} />
        <Stack.Screen name="HorseForm" getComponent={() => HorseFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
