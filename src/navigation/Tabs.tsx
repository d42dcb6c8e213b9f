import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/screens/CalculatorScreen';
import type { TabRoutes } from '@/types/routes';

import { LaterScreen } from './LaterScreen';
import { withScreenLook } from './ScreenLook';
import { TabBar } from './TabBar';

const TabNav = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <TabNav.Navigator
      screenLayout={withScreenLook}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <TabNav.Screen name="Calculator" component={CalculatorScreen} />
      <TabNav.Screen name="Converter" component={LaterScreen} />
      <TabNav.Screen name="Settings" component={LaterScreen} />
    </TabNav.Navigator>
  );
}
