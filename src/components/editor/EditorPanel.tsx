import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedSum } from '@/components/FittedSum';
import { Note } from '@/components/Note';
import { readAs } from '@/components/readAs';
import { ScaledText } from '@/components/ScaledText';
import { useMessage } from '@/hooks/useMessage';
import { useWrittenEdit } from '@/hooks/useWrittenEdit';
import type { CalculatorLayout } from '@/services/layout';
import { inWords, localise } from '@/services/numbers';
import { typeSize, useLook } from '@/theme';

const LINE_SIZE = 56;

/** Which line is being typed, what it was, and how it now reads. */
export function EditorPanel({ layout }: { layout: CalculatorLayout }): ReactElement | null {
  const { theme, numberFormat } = useLook();
  const edit = useWrittenEdit();
  const message = useMessage(edit?.note && localise(edit.note, numberFormat));
  if (!edit) return null;

  const { width, height } = layout.display;
  const was = edit.was ? `Was ${edit.was}` : 'New line';
  return (
    <View style={[styles.panel, layout.field, { borderColor: theme.accent }]}>
      <View {...readAs(`${edit.title}. ${inWords(was, numberFormat)}`)}>
        <ScaledText testID="line-title" weight="heavy">
          {edit.title}
        </ScaledText>
        <FittedSum
          testID="line-was"
          text={was}
          width={width}
          height={height / 5}
          baseSize={typeSize.heading}
          align="left"
        />
      </View>
      {message && <Note {...message} testID="line-note" width={width} />}
      <View {...readAs(inWords(edit.now, numberFormat) || 'no number')}>
        <FittedSum
          testID="line-now"
          text={edit.now}
          width={width}
          height={height / 3}
          baseSize={LINE_SIZE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, justifyContent: 'space-between' } });
