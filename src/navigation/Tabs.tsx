import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabRoutes } from '@/types/routes';

import { withScreenLook } from './ScreenLook';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const TabNav = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <TabNav.Navigator
      screenLayout={withScreenLook}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <TabNav.Screen name="Calculator" getComponent={TAB_SCREENS.Calculator} />
      <TabNav.Screen name="Converter" getComponent={TAB_SCREENS.Converter} />
      <TabNav.Screen name="Settings" getComponent={TAB_SCREENS.Settings} />
    </TabNav.Navigator>
  );
}
