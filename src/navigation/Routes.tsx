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

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Converter" component={ConverterScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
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
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="CurrencyPicker" component={CurrencyPickerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
