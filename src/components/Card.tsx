import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { faceOf, paint, radius, space, useLook } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

/** A rounded row that can be pressed. */
export function Card({ style, ...props }: TouchableProps): ReactElement {
  const { theme } = useLook();
  return (
    <Touchable
      hasSeveralTexts
      {...props}
      style={[styles.card, paint(faceOf(theme, 'plain')), style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.large,
  },
});
