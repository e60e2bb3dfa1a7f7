import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { renderScreenLayout } from './FocusedStoreProvider';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { ListStateProvider } from '../components/ItemList/ListStateProvider';
import { AllItemsScreen } from '../screens/AllItems/AllItemsScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    // The tab bar shares the list state of All items: it adds items and yields to a selection.
    <ListStateProvider>
      <Tabs.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Dashboard" getComponent={() => DashboardScreen} />
        <Tabs.Screen name="AllItems" getComponent={() => AllItemsScreen} />
        <Tabs.Screen name="Timeline" getComponent={() => TimelineScreen} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
    </ListStateProvider>
  );
}
