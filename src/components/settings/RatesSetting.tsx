import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { ScaledText } from '@/components/ScaledText';
import { localTime, utcTime } from '@/services/dates';
import { useStore } from '@/store';

export function RatesSetting(): ReactElement {
  const { source, fetchedAt } = useStore((state) => state.snapshot);
  const isRefreshing = useStore(({ refresh }) => refresh !== null);
  const refreshRates = useStore((state) => state.refreshRates);
  const lastUpdate =
    source === 'bundled'
      ? `${utcTime(Date.parse(fetchedAt) / 1000)} (built in)`
      : localTime(fetchedAt);

  return (
    <>
      <ScaledText testID="rates-updated">{`Last update: ${lastUpdate}`}</ScaledText>
      <ActionButton
        testID="rates-refresh"
        label={isRefreshing ? 'Refreshing…' : 'Refresh rates now'}
        aria-busy={isRefreshing}
        icon={RefreshCw}
        onPress={() => void refreshRates('manual')}
      />
    </>
  );
}
