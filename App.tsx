import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { useStartUp } from '@/hooks/useStartUp';
import { Shell } from '@/navigation/Shell';
import { LookProvider } from '@/theme';

export function App(): ReactElement {
  const isReady = useStartUp();
  useOfflineCopy(isReady);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isReady && (
        <LookProvider>
          <Shell />
        </LookProvider>
      )}
    </SafeAreaProvider>
  );
}
