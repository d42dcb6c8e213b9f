import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowingScroller } from '@/components/FollowingScroller';
import { ScaledText } from '@/components/ScaledText';
import { calcStateOf } from '@/services/calculator';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { typeSize, useLook } from '@/theme';

const LINE_HEIGHT = 1.3;

export function expressionLineHeight(scale: number): number {
  return Math.ceil(typeSize.heading * scale * LINE_HEIGHT);
}

// A long line is drawn in pieces, so that a key lays out only the last one again.
const PIECE = /(\S+ ?){1,16}/g;

const Piece = memo(function Piece({ text }: { text: string }): ReactElement {
  const { numberFormat, fittedScale } = useLook();
  return (
    <ScaledText size={typeSize.heading * fittedScale} weight="heavy" style={styles.piece}>
      {localise(text, numberFormat)}
    </ScaledText>
  );
});

function Pieces(): ReactElement[] {
  const expression = useStore(({ calculation }) => calcStateOf(calculation).expression);
  return (expression.match(PIECE) ?? ['']).map((text, index) => <Piece key={index} text={text} />);
}

/** All that has been typed. Its end stays in view, and the rest can be scrolled to. */
export function ExpressionLine(): ReactElement {
  const height = expressionLineHeight(useLook().fittedScale);
  return (
    <FollowingScroller
      horizontal
      label="Calculation"
      style={[styles.scroller, { height }]}
      contentContainerStyle={styles.content}
    >
      <View testID="calc-expression" style={[styles.line, { height }]}>
        <Pieces />
      </View>
    </FollowingScroller>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  line: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  piece: { flexShrink: 0 },
});
