import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { readAs } from '@/components/readAs';
import { ScaledText } from '@/components/ScaledText';
import type { Sum } from '@/services/calculator';
import { inWords, withRoundingMark, writeInFull } from '@/services/numbers';
import { radius, space, stroke, useLook } from '@/theme';

const ANSWER_SIZE = 48;
const AROUND_TEXT = 2 * (space.medium + stroke.medium);

/** How the sum ends: its answer at all 20 digits, or its error. Nothing while it is unfinished. */
export function SumAnswer({ sum, width }: { sum: Sum; width: number }): ReactElement | null {
  const { theme, numberFormat } = useLook();
  const { result, failure } = sum;
  const text = failure?.message ?? (result && withRoundingMark(writeInFull(result)));
  if (!text) return null;

  const title = failure ? 'No answer' : 'Answer';
  return (
    <View
      {...readAs(`${title}, ${inWords(text, numberFormat)}`)}
      style={[styles.answer, { borderColor: theme.accent }]}
    >
      <ScaledText weight="heavy">{title}</ScaledText>
      <FittedNumber
        testID="sum-answer"
        text={text}
        rounded={false}
        width={width - AROUND_TEXT}
        baseSize={ANSWER_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    marginTop: space.large,
    padding: space.medium,
    borderRadius: radius.large,
    borderWidth: stroke.medium,
  },
});
