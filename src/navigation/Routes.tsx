import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { CurrencyPickerScreen } from '@/screens/CurrencyPickerScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ProfilesScreen } from '@/screens/ProfilesScreen';
import { SumScreen } from '@/screens/SumScreen';
import { selectReducesMotion, useStore } from '@/store';
import { useLook } from '@/theme';
import type { StackRoutes } from '@/types/routes';

import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';

const StackNav = createNativeStackNavigator<StackRoutes>();

/** Behind `getComponent`, a screen's code runs only once it is opened (see metro.config.js). */
export function Routes(): ReactElement {
  const { theme } = useLook();
  const navigation = useNavigationContainerRef();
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

  useBrowserBack(navigation);

  function noteScreen(): void {
    const route = navigation.getCurrentRoute();
    if (route) useStore.getState().setScreen(route.name);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigatorTheme}
      onReady={noteScreen}
      onStateChange={noteScreen}
    >
      <StackNav.Navigator screenOptions={{ headerShown: false, animation }}>
        <StackNav.Screen name="Tabs" component={Tabs} />
        <StackNav.Screen name="History" getComponent={() => HistoryScreen} />
        <StackNav.Screen name="Sum" getComponent={() => SumScreen} />
        <StackNav.Screen name="Profiles" getComponent={() => ProfilesScreen} />
        <StackNav.Screen name="CurrencyPicker" getComponent={() => CurrencyPickerScreen} />
      </StackNav.Navigator>
    </NavigationContainer>
  );
}
