import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/store';

/** Refreshes rates that are due: at launch, on return to the app, and when the signal is back. */
export function useRateRefresh(): void {
  useEffect(() => {
    const { setOffline, refreshRates, refreshRatesAnew, placeRefreshFailure } = useStore.getState();
    // Before any listener, or NetInfo starts pinging a server of its own.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    let wasOnline = false;
    // Called at once with the present state, which makes the refresh at launch.
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      setOffline(!isOnline);
      if (isOnline && !wasOnline) void refreshRatesAnew();
      wasOnline = isOnline;
    });

    const returning = AppState.addEventListener('change', (status) => {
      // iOS reports no change of connection to an app in the background.
      if (status === 'active') void NetInfo.refresh().then(() => refreshRates('automatic'));
    });

    const stopFollowingScreen = useStore.subscribe(({ screen }, before) => {
      if (screen !== before.screen) placeRefreshFailure();
    });

    return () => {
      stopFollowingScreen();
      stopListening();
      returning.remove();
    };
  }, []);
}
