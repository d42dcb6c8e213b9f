import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { ConverterScreen } from '@/screens/ConverterScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { TabRoutes } from '@/types/routes';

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
      <TabNav.Screen name="Converter" getComponent={() => ConverterScreen} />
      <TabNav.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabNav.Navigator>
  );
}
