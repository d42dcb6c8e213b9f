import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { paint, radius, space, type Face } from '@/theme';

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
      <Glyph icon={isChosen ? CircleCheck : Circle} color={face.ink} />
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
});
