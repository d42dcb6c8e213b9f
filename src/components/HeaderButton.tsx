import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { innerSize, SMALLEST_TARGET } from '@/services/layout';
import { stroke, typeSize, useLook } from '@/theme';

import { Card } from './Card';
import type { TouchableProps } from './Touchable';
import { WrappedWords } from './WrappedWords';

export type HeaderButtonProps = TouchableProps & { label: string };

export const HEADER_BUTTON_SIZE = { width: 80, height: SMALLEST_TARGET };

/** A screen's own button, beside its title, where it takes no height from the list below. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  const fontSize = typeSize.body * useLook().fittedScale;
  const room = { ...innerSize(HEADER_BUTTON_SIZE, styles.button), fontSize };
  return (
    <Card {...props} hasSeveralTexts={false} style={[styles.button, props.style]}>
      <WrappedWords words={props.label} room={room} weight="heavy" style={styles.words} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    ...HEADER_BUTTON_SIZE,
    paddingHorizontal: 2,
    paddingVertical: 0,
    borderWidth: stroke.thin,
  },
  words: { flex: 1, textAlign: 'center' },
});
