import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { LINE_HEIGHT } from '@/services/layout';
import { faceOf, paint, useLook } from '@/theme';

interface StateBadgeProps {
  symbol: string;
  /** The side of its corner, air included. */
  size: number;
}

// Shares of the size.
const AIR = 0.06;
const SYMBOL = 0.9;
const LIFT = 0.075;
const FRAME = 0.09;

/** A small copy of the = key or the pending key. The number's own label says it aloud. */
export const StateBadge = memo(function StateBadge(props: StateBadgeProps): ReactElement {
  const { symbol, size } = props;
  const isAnswer = symbol === '=';
  const face = faceOf(useLook().theme, isAnswer ? 'primary' : 'pending');
  const width = size * (1 - AIR);
  const fontSize = size * SYMBOL;
  const shape = {
    width,
    height: width,
    bottom: size * AIR,
    borderWidth: isAnswer ? 0 : size * FRAME,
    borderRadius: width / (isAnswer ? 2 : 5),
  };

  return (
    <View aria-hidden style={[styles.badge, paint(face), shape]}>
      <FittedWords
        testID="calc-state"
        size={fontSize}
        weight="heavy"
        color={face.ink}
        style={[styles.symbol, { width, height: fontSize * LINE_HEIGHT, bottom: size * LIFT }]}
      >
        {symbol}
      </FittedWords>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 0, alignItems: 'center', justifyContent: 'center' },
  symbol: { textAlign: 'center', flexShrink: 0 },
});
