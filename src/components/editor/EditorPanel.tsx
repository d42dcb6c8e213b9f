import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedSum } from '@/components/FittedSum';
import { Note, noteHeight } from '@/components/Note';
import { readAs } from '@/components/readAs';
import { WrappedWords } from '@/components/WrappedWords';
import { useMessage } from '@/hooks/useMessage';
import { useWrittenEdit } from '@/hooks/useWrittenEdit';
import type { CalculatorLayout } from '@/services/layout';
import { inWords, localise } from '@/services/numbers';
import { stroke, typeSize, useLook } from '@/theme';

/** Of the display's base for a sum. */
const LINE_SIZE_FACTOR = 2;
const WAS_WIDTH_SHARE = 0.2;

/** Which line is being typed, what it was, and how it now reads. */
export function EditorPanel({ layout }: { layout: CalculatorLayout }): ReactElement | null {
  const { theme, numberFormat, fittedScale } = useLook();
  const edit = useWrittenEdit();
  const message = useMessage(edit?.note && localise(edit.note, numberFormat));
  if (!edit) return null;

  const { width, height, statusHeight, base } = layout.display;
  const row = { width, height: statusHeight };
  const fontSize = typeSize.heading * fittedScale;
  const wasWidth = width * WAS_WIDTH_SHARE;
  const messageHeight = noteHeight(message, row, numberFormat);
  const lineHeight = height - 2 * row.height - styles.before.borderBottomWidth - messageHeight;
  const was = edit.was ? `Was ${inWords(edit.was, numberFormat)}` : 'New line';

  return (
    <View style={[styles.fill, layout.field, { borderColor: theme.accent }]}>
      <View
        {...readAs(`${edit.title}. ${was}`)}
        style={[styles.before, { borderColor: theme.edge }]}
      >
        <View style={[styles.row, row]}>
          <WrappedWords
            testID="line-title"
            words={edit.title}
            room={{ ...row, fontSize }}
            weight="heavy"
          />
        </View>
        <View style={[styles.row, row]}>
          <WrappedWords
            words={edit.was ? 'Was' : was}
            room={{ ...row, width: edit.was ? wasWidth : width, fontSize }}
            color={theme.muted}
          />
          {edit.was !== '' && (
            <FittedSum
              testID="line-was"
              text={edit.was}
              width={width - wasWidth}
              height={row.height}
              baseSize={typeSize.heading}
              color={theme.muted}
            />
          )}
        </View>
      </View>
      <View {...readAs(inWords(edit.now, numberFormat) || 'no number')} style={styles.line}>
        <FittedSum
          testID="line-now"
          text={edit.now}
          width={width}
          height={lineHeight}
          baseSize={base.sum * LINE_SIZE_FACTOR}
        />
      </View>
      <View style={[styles.message, { height: messageHeight }]}>
        {message && (
          <Note
            {...message}
            testID="line-note"
            width={width}
            height={messageHeight}
            align="right"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  before: { borderBottomWidth: stroke.thin },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  line: { flex: 1, justifyContent: 'flex-end' },
  message: { alignItems: 'flex-end', justifyContent: 'center' },
});
