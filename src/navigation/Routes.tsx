import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { CurrencyPickerScreen } from '@/screens/CurrencyPickerScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { LineEditorScreen } from '@/screens/LineEditorScreen';
import { ProfilesScreen } from '@/screens/ProfilesScreen';
import { SavedSumScreen } from '@/screens/SavedSumScreen';
import { SumScreen } from '@/screens/SumScreen';
import { restoreFocus } from '@/services/focus';
import { selectReducesMotion, useStore } from '@/store';
import { useLook } from '@/theme';
import type { StackRoutes } from '@/types/routes';

import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';

const StackNav = createNativeStackNavigator<StackRoutes>();

/** The app starts at the calculator, unless a line was being edited when it closed. */
function startingState(): InitialState | undefined {
  if (!useStore.getState().calculation.edit) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'Sum' }, { name: 'LineEditor' }] };
}

/** Behind `getComponent`, a screen's code runs only once it is opened (see metro.config.js). */
export function Routes(): ReactElement {
  const { theme } = useLook();
  const navigation = useNavigationContainerRef();
  const [initialState] = useState(startingState);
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
      initialState={initialState}
      onReady={noteScreen}
      onStateChange={noteScreen}
    >
      <StackNav.Navigator
        // From iOS 26, a finger that drifts sideways anywhere would otherwise close the screen.
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        screenListeners={{ transitionEnd: restoreFocus }}
      >
        <StackNav.Screen name="Tabs" component={Tabs} />
        <StackNav.Screen name="History" getComponent={() => HistoryScreen} />
        <StackNav.Screen
          name="SavedSum"
          options={{ title: 'Saved sum' }}
          getComponent={() => SavedSumScreen}
        />
        <StackNav.Screen
          name="Sum"
          options={{ title: 'Your sum' }}
          getComponent={() => SumScreen}
        />
        <StackNav.Screen
          name="LineEditor"
          options={{ title: 'Line editor' }}
          getComponent={() => LineEditorScreen}
        />
        <StackNav.Screen name="Profiles" getComponent={() => ProfilesScreen} />
        <StackNav.Screen
          name="CurrencyPicker"
          options={{ title: 'Currencies' }}
          getComponent={() => CurrencyPickerScreen}
        />
      </StackNav.Navigator>
    </NavigationContainer>
  );
}
