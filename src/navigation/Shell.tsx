import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { CrashScreen } from '@/components/CrashScreen';
import { Toast } from '@/components/Toast';
import { useKeyClick } from '@/hooks/useKeyClick';
import { usePageStyle } from '@/hooks/usePageStyle';
import { useRateRefresh } from '@/hooks/useRateRefresh';
import { useSystemMotion } from '@/hooks/useSystemMotion';
import { touchRelayProps } from '@/services/touch';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { Routes } from './Routes';

function dropNotices(): void {
  const { answerQuestion, hideToast } = useStore.getState();
  answerQuestion(false);
  hideToast();
}

/** The screens, and what is shown over them or runs beside them. */
export function Shell(): ReactElement {
  const { theme } = useLook();
  useKeyClick();
  usePageStyle();
  useRateRefresh();
  useSystemMotion();

  return (
    <View
      {...touchRelayProps}
      testID="app"
      role="main"
      style={[styles.shell, { backgroundColor: theme.background }]}
    >
      <StatusBar style={theme.isLight ? 'dark' : 'light'} />
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={dropNotices}>
        <Routes />
        <Toast />
        <ConfirmDialog />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
