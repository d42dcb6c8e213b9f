import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedBox } from '@/components/FixedBox';
import { FollowingScroller } from '@/components/FollowingScroller';
import { NumberText } from '@/components/NumberText';
import { calcStateOf } from '@/services/calculator';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { typeSize, useLook } from '@/theme';

const LINE_HEIGHT = 1.3;

export function expressionLineHeight(scale: number): number {
  return Math.ceil(typeSize.heading * scale * LINE_HEIGHT);
}

// A long line is drawn in pieces, so that a key lays out only the last one again.
const PIECE = /(?:\S+ ?){1,16}/g;

const Piece = memo(function Piece({ text }: { text: string }): ReactElement {
  const { numberFormat, fittedScale } = useLook();
  return (
    <NumberText fontSize={typeSize.heading * fittedScale} lines={[localise(text, numberFormat)]} />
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
    <FixedBox style={{ height }}>
      <FollowingScroller horizontal label="Calculation" contentContainerStyle={styles.content}>
        <View testID="calc-expression" style={[styles.line, { height }]}>
          <Pieces />
        </View>
      </FollowingScroller>
    </FixedBox>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  line: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
