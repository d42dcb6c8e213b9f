import { memo, type ReactElement } from 'react';

import { useLook } from '@/theme';

import { FittedWords } from './FittedWords';

interface NoteProps {
  words: string;
  fontSize: number;
  testID: string;
}

/** A quiet line of help above a number. */
export const Note = memo(function Note({ words, fontSize, testID }: NoteProps): ReactElement {
  return (
    // Or TalkBack would skip it inside the display's button.
    <FittedWords accessible testID={testID} size={fontSize} color={useLook().theme.muted}>
      {words}
    </FittedWords>
  );
});
