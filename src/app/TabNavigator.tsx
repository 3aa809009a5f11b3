import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalendarScreen } from '@/features/calendar';
import { CameraButton } from '@/features/capture';
import { ClientsScreen } from '@/features/clients';
import { HubScreen } from '@/features/hub';
import { LoadoutScreen } from '@/features/loadout';
import { SettingsScreen } from '@/features/settings';
import type { TabParams } from '@/shared/navigation/routes';
import { fonts, sizes, useTheme } from '@/shared/theme';
import type { Icon } from '@/shared/ui';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

function createTabOptions(TabIcon: Icon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <TabIcon size={sizes.icon} color={color} /> };
}

export function TabNavigator(): ReactElement {
  const { colours } = useTheme();
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      layout={({ children, state }) => (
        <>
          {children}
          {state.routes[state.index]?.name !== 'Settings' && <CameraButton bottomOffset={tabBarHeight} />}
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colours.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: tabBarHeight, elevation: 0 },
      }}
    >
      <Tab.Screen name="Hub" component={HubScreen} options={createTabOptions(House)} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} options={createTabOptions(CalendarDays)} />
      <Tab.Screen name="Clients" getComponent={() => ClientsScreen} options={createTabOptions(Users)} />
      <Tab.Screen name="Loadout" getComponent={() => LoadoutScreen} options={createTabOptions(Truck)} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} options={createTabOptions(Settings)} />
    </Tab.Navigator>
  );
}
