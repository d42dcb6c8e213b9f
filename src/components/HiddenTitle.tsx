import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenFocus } from '@/hooks/useScreenFocus';

import { ScaledText } from './ScaledText';

/** A heading for screen readers, on a screen that gives all its space to keys. */
export function HiddenTitle({ title }: { title: string }): ReactElement {
  return (
    <ScaledText {...useScreenFocus()} role="heading" aria-level={1} style={styles.hidden}>
      {title}
    </ScaledText>
  );
}

const styles = StyleSheet.create({
  // Clipped and not transparent: screen readers on phones skip a view with no opacity.
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
