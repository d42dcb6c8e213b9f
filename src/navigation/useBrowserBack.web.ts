import { CommonActions, StackActions, type Route } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStore } from '@/store';

import type { Navigation } from './useBrowserBack';

type StackedRoute = Pick<Route<string>, 'name' | 'params'>;

const routeInBrowser = (): StackedRoute | undefined => history.state?.stackedRoute;

/**
 * Gives a screen over the tabs one entry in the browser's history, for Back to close it. The
 * address never changes, as it would with React Navigation's linking, so any host can reload it.
 */
export function useBrowserBack(navigation: Navigation): void {
  useEffect(() => {
    // history.back() takes a moment, and an entry pushed meanwhile would be lost.
    let isGoingBack = false;
    const routeInApp = (): StackedRoute | undefined => navigation.getRootState()?.routes[1];

    function followApp(): void {
      if (isGoingBack) return;
      const route = routeInApp();
      if (route) {
        const entry = { stackedRoute: { name: route.name, params: route.params } };
        history[routeInBrowser() ? 'replaceState' : 'pushState'](entry, '');
      } else if (routeInBrowser()) {
        isGoingBack = true;
        history.back();
      }
    }

    function followBrowser(): void {
      if (isGoingBack) {
        isGoingBack = false;
        followApp();
        return;
      }
      // An open question belongs to the screen that is being left.
      useStore.getState().closeQuestion();
      const route = routeInBrowser();
      if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
      else if (routeInApp()) navigation.dispatch(StackActions.popToTop());
    }

    // A reload starts at the calculator, and the entry of the screen that was open must go.
    followApp();
    const stopFollowingApp = navigation.addListener('state', followApp);
    window.addEventListener('popstate', followBrowser);
    return () => {
      stopFollowingApp();
      window.removeEventListener('popstate', followBrowser);
    };
  }, [navigation]);
}
