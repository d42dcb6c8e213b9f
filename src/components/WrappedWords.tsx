import type { ReactElement } from 'react';

import { fitWords, type TextRoom } from '@/services/layout';
import { useLook } from '@/theme';

import { FittedWords } from './FittedWords';
import type { ScaledTextProps } from './ScaledText';

interface WrappedWordsProps extends Omit<ScaledTextProps, 'size' | 'children'> {
  /** Localised. */
  words: string;
  room: TextRoom;
}

/** A sentence, as large as its room allows. A number in it breaks only where any number may. */
export function WrappedWords({ words, room, ...props }: WrappedWordsProps): ReactElement {
  const { fontSize, lines } = fitWords(words, room, useLook().numberFormat, props.weight);
  // The platform finds the breaks at spaces by itself.
  const text = lines.join('\n').replaceAll(' \n', ' ');
  return (
    <FittedWords {...props} size={fontSize}>
      {text}
    </FittedWords>
  );
}
