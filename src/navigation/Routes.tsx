import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { ConverterScreen } from '@/screens/ConverterScreen';
import { CurrencyPickerScreen } from '@/screens/CurrencyPickerScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ProfilesScreen } from '@/screens/ProfilesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { selectReducesMotion, useStore } from '@/store';
import { useLook } from '@/theme';
import type { StackRoutes, TabRoutes } from '@/types/routes';

import { withScreenLook } from './ScreenLook';
import { TabBar } from './TabBar';

const TabNav = createBottomTabNavigator<TabRoutes>();
const StackNav = createNativeStackNavigator<StackRoutes>();

// With `getComponent`, a screen's code runs only once it is opened (see metro.config.js).
function Tabs(): ReactElement {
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

export function Routes(): ReactElement {
  const { theme } = useLook();
  const animation = useStore(selectReducesMotion) ? 'none' : 'default';
  const navigatorTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: !theme.isLight,
      colors: {
        primary: theme.accent,
        background: theme.background,
        card: theme.background,
        text: theme.foreground,
        border: theme.edge,
        notification: theme.warning,
      },
    }),
    [theme]
  );

  return (
    <NavigationContainer theme={navigatorTheme}>
      <StackNav.Navigator screenOptions={{ headerShown: false, animation }}>
        <StackNav.Screen name="Tabs" component={Tabs} />
        <StackNav.Screen name="History" getComponent={() => HistoryScreen} />
        <StackNav.Screen name="Profiles" getComponent={() => ProfilesScreen} />
        <StackNav.Screen name="CurrencyPicker" getComponent={() => CurrencyPickerScreen} />
      </StackNav.Navigator>
    </NavigationContainer>
  );
}
