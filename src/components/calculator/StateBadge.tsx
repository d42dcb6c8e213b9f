import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { LINE_HEIGHT } from '@/services/layout';
import { faceOf, paint, useLook } from '@/theme';

interface StateBadgeProps {
  symbol: string;
  /** The side of its room, air included. */
  size: number;
  /** The side of the number that it stands on. */
  side: 'before' | 'after';
  /** That of the line that it is level with. */
  lineHeight: number;
}

// Shares of the size.
const AIR = 0.15;
const SYMBOL = 0.8;
const LIFT = 0.07;
const FRAME = 0.09;

/** A small copy of the = key or the pending key. Its frame keeps a − from being read as a sign. */
export const StateBadge = memo(function StateBadge(props: StateBadgeProps): ReactElement {
  const { symbol, size, side, lineHeight } = props;
  const isAnswer = symbol === '=';
  const face = faceOf(useLook().theme, isAnswer ? 'primary' : 'pending');
  const width = size * (1 - AIR);
  const fontSize = size * SYMBOL;
  const shape = {
    width,
    height: width,
    borderWidth: isAnswer ? 0 : size * FRAME,
    borderRadius: width / (isAnswer ? 2 : 5),
    marginVertical: Math.max(0, (lineHeight - width) / 2),
  };
  const place =
    side === 'before'
      ? { marginRight: size * AIR }
      : { marginLeft: size * AIR, alignSelf: 'flex-end' as const };

  return (
    <View style={[styles.badge, paint(face), shape, place]}>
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
  badge: { alignItems: 'center', justifyContent: 'center' },
  symbol: { textAlign: 'center', flexShrink: 0 },
});
