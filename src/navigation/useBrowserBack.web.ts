import { StackActions, type Route } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStore } from '@/store';

import type { Navigation } from './useBrowserBack';

type StackedRoute = Pick<Route<string>, 'name' | 'params'>;

const routesInBrowser = (): StackedRoute[] => history.state?.stackedRoutes ?? [];

/**
 * Gives each screen over the tabs one entry in the browser's history, for Back to close it. The
 * address never changes, as it would with React Navigation's linking, so any host can reload it.
 */
export function useBrowserBack(navigation: Navigation): void {
  useEffect(() => {
    // history.go() takes a moment, and an entry pushed meanwhile would be lost.
    let isGoingBack = false;
    const routesInApp = (): StackedRoute[] =>
      (navigation.getRootState()?.routes ?? [])
        .slice(1)
        .map(({ name, params }) => ({ name, params }));

    function followApp(): void {
      if (isGoingBack) return;
      const routes = routesInApp();
      const depth = routesInBrowser().length;
      isGoingBack = depth > routes.length;
      if (isGoingBack) history.go(routes.length - depth);
      else history.replaceState({ stackedRoutes: routes.slice(0, depth) }, '');
      for (let count = depth + 1; count <= routes.length; count++) {
        history.pushState({ stackedRoutes: routes.slice(0, count) }, '');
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
      const routes = routesInBrowser();
      const depth = routesInApp().length;
      if (routes.length < depth) navigation.dispatch(StackActions.pop(depth - routes.length));
      for (const { name, params } of routes.slice(depth)) {
        navigation.dispatch(StackActions.push(name, params));
      }
    }

    // A reload reopens only the line editor, and the entries of any other screens must go.
    followApp();
    const stopFollowingApp = navigation.addListener('state', followApp);
    window.addEventListener('popstate', followBrowser);
    return () => {
      stopFollowingApp();
      window.removeEventListener('popstate', followBrowser);
    };
  }, [navigation]);
}
