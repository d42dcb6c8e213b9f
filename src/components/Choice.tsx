import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GLYPH_SIZE, paint, radius, space, stroke, type Face } from '@/theme';

import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceProps extends TouchableProps {
  isChosen: boolean;
  face: Face;
}

/** One of several options, ticked when it is the chosen one. */
export function Choice({ isChosen, face, style, children, ...props }: ChoiceProps): ReactElement {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isChosen}
      style={[styles.choice, paint(face), style]}
    >
      {isChosen ? (
        <Glyph icon={CircleCheck} color={face.ink} />
      ) : (
        <View style={[styles.ring, { borderColor: face.ink }]} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    gap: space.tiny,
    padding: space.small,
    borderRadius: radius.large,
  },
  // The tick's empty circle. A screen has many, and a view costs a fraction of an icon.
  ring: {
    width: GLYPH_SIZE - 2,
    height: GLYPH_SIZE - 2,
    margin: 1,
    borderRadius: GLYPH_SIZE / 2,
    borderWidth: stroke.medium,
  },
});
