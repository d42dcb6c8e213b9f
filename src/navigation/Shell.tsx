import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Toast } from '@/components/Toast';
import { useKeyClick } from '@/hooks/useKeyClick';
import { usePageStyle } from '@/hooks/usePageStyle';
import { useRateRefresh } from '@/hooks/useRateRefresh';
import { useSystemMotion } from '@/hooks/useSystemMotion';
import { touchRelayProps } from '@/services/touch';
import { useLook } from '@/theme';

import { Routes } from './Routes';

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
      <Routes />
      <Toast />
      <ConfirmDialog />
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
