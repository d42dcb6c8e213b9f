import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space, stroke, useLook } from '@/theme';

import { ScaledText } from './ScaledText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  const { theme } = useLook();
  return (
    <ScaledText
      role="heading"
      aria-level={2}
      size="heading"
      weight="heavy"
      style={[styles.title, { borderColor: theme.edge }]}
    >
      {title}
    </ScaledText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.small, paddingBottom: space.tiny, borderBottomWidth: stroke.thin },
});
