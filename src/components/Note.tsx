import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '@/hooks/useMessage';
import { innerWidth, messageHeight } from '@/services/layout';
import type { NumberFormat } from '@/services/numbers';
import { radius, space, typeSize, useLook } from '@/theme';
import type { Size } from '@/types/geometry';

import { WrappedWords } from './WrappedWords';

interface NoteProps extends Message {
  width: number;
  height?: number;
  baseSize?: number;
  align?: 'left' | 'center' | 'right';
  testID?: string;
}

const textWidth = (width: number, isToast?: boolean): number =>
  isToast ? innerWidth(width, styles.toast) : width;

/** The height that a row needs, to hold the message legibly. */
export function noteHeight(message: Message | null, row: Size, format: NumberFormat): number {
  if (!message) return row.height;
  const width = textWidth(row.width, message.isToast);
  return Math.max(row.height, messageHeight(message.words, width, format));
}

/** A line of help, the reason for a refusal, or a toast, which is filled so as to be noticed. */
export const Note = memo(function Note(props: NoteProps): ReactElement {
  const { words, isToast, width, height, baseSize = typeSize.body, align, testID } = props;
  const { theme, fittedScale } = useLook();
  return (
    <WrappedWords
      testID={isToast ? 'toast' : testID}
      words={words}
      room={{ width: textWidth(width, isToast), height, fontSize: baseSize * fittedScale }}
      color={isToast ? theme.background : theme.foreground}
      style={[
        { maxWidth: width, textAlign: align },
        isToast && [styles.toast, { backgroundColor: theme.foreground }],
      ]}
    />
  );
});

const styles = StyleSheet.create({
  toast: { paddingHorizontal: space.small, borderRadius: radius.small, overflow: 'hidden' },
});
