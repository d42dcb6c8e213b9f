import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useLook } from '@/theme';

import { ScaledText } from './ScaledText';

export function EmptyNote({ title, advice }: { title: string; advice: string }): ReactElement {
  const { theme } = useLook();
  return (
    <View style={styles.note}>
      <ScaledText size="heading" weight="heavy" style={styles.centred}>
        {title}
      </ScaledText>
      <ScaledText color={theme.muted} style={styles.centred}>
        {advice}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.small, paddingVertical: space.huge },
  centred: { textAlign: 'center' },
});
