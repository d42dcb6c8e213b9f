import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { CrashScreen } from '@/components/CrashScreen';
import { RootSizeListener } from '@/components/RootSizeListener';
import { LEFT_TO_RIGHT } from '@/components/leftToRight';
import { usePageStyle } from '@/hooks/usePageStyle';
import { usePressEvents } from '@/hooks/usePressEvents';
import { useRateRefresh } from '@/hooks/useRateRefresh';
import { useSoundAndSpeech } from '@/hooks/useSoundAndSpeech';
import { useSystemMotion } from '@/hooks/useSystemMotion';
import { useToastTimer } from '@/hooks/useToastTimer';
import { cancelEdit } from '@/services/calculator';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { Routes } from './Routes';

/** Whatever was open may be what failed to draw. */
function closeEverything(): void {
  const { applyStep, closeQuestion, hideToast } = useStore.getState();
  applyStep(cancelEdit);
  closeQuestion();
  hideToast();
}

/** The screens, and what is shown over them or runs beside them. */
export function Shell(): ReactElement {
  const { theme } = useLook();
  const pressEvents = usePressEvents();
  usePageStyle();
  useRateRefresh();
  useSoundAndSpeech();
  useSystemMotion();
  useToastTimer();

  return (
    <View
      {...pressEvents}
      testID="app"
      role="main"
      style={[styles.shell, LEFT_TO_RIGHT, { backgroundColor: theme.background }]}
    >
      <RootSizeListener />
      <StatusBar style={theme.isLight ? 'dark' : 'light'} />

      <ErrorBoundary FallbackComponent={CrashScreen} onReset={closeEverything}>
        <Routes />
        <ConfirmDialog />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
