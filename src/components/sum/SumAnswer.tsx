import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { readAs } from '@/components/readAs';
import { ScaledText } from '@/components/ScaledText';
import type { ListedAnswer } from '@/services/calculator';
import { innerWidth } from '@/services/layout';
import { inWords } from '@/services/numbers';
import { radius, space, stroke, useLook } from '@/theme';

const ANSWER_SIZE = 48;

export function SumAnswer({ title, text, width }: ListedAnswer & { width: number }): ReactElement {
  const { theme, numberFormat } = useLook();
  return (
    <View
      {...readAs(`${title}, ${inWords(text, numberFormat)}`)}
      style={[styles.answer, { borderColor: theme.accent }]}
    >
      <ScaledText weight="heavy">{title}</ScaledText>
      <FittedNumber
        testID="sum-answer"
        text={text}

        width={innerWidth(width, styles.answer)}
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
