import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useStartUp } from '@/hooks/useStartUp';
import { Shell } from '@/navigation/Shell';
import { LookProvider } from '@/theme';

export function App(): ReactElement {
  const isReady = useStartUp();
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
