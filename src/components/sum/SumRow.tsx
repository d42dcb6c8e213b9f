import { memo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { FittedSum } from '@/components/FittedSum';
import { readAs } from '@/components/readAs';
import { ScaledText } from '@/components/ScaledText';
import { Touchable } from '@/components/Touchable';
import { labelLine } from '@/services/announcements';
import type { ListedLine } from '@/services/calculator';
import { innerWidth, labelSize } from '@/services/layout';
import { faceOf, paint, radius, space, stroke, typeSize, useLook } from '@/theme';

const LINE_SIZE = 36;
const MARK_GROWTH = stroke.heavy - stroke.thin;

interface SumRowProps extends ListedLine {
  index: number;
  width: number;
  /** It has just been corrected or pasted. */
  isMarked: boolean;
  rowRef: RefObject<View | null>;
  /** Absent for a sum from the history, which is only read. */
  onPress?: (index: number) => void;
}

/** Filled, so that it is not read as a digit of the line. */
const LineNumber = memo(function LineNumber({ text }: { text: string }): ReactElement {
  const { theme, fittedScale } = useLook();
  return (
    <ScaledText
      size={labelSize(text, styles.place.width - space.tiny, typeSize.body * fittedScale)}
      weight="heavy"
      color={theme.background}
      style={[styles.place, { backgroundColor: theme.foreground }]}
    >
      {text}
    </ScaledText>
  );
});

/** One line of the sum, with its place, its amount and the total so far. */
export const SumRow = memo(function SumRow(props: SumRowProps): ReactElement {
  const { text, amount, total, index, isMarked, rowRef, onPress } = props;
  const { theme, numberFormat } = useLook();
  const label = labelLine(props, index, numberFormat);
  const width = innerWidth(props.width, styles.row);
  const lineWidth = width - styles.place.width - space.small;
  const row = {
    ref: rowRef,
    testID: 'sum-row',
    'aria-current': isMarked || undefined,
    style: [
      styles.row,
      paint(faceOf(theme, 'plain')),
      isMarked && [styles.marked, { borderColor: theme.accent }],
    ],
    children: (
      <>
        <LineNumber text={`${index + 1}`} />
        <FittedSum text={text} width={lineWidth} baseSize={LINE_SIZE} />
        {amount && <FittedNumber text={`is ${amount}`} width={width} baseSize={typeSize.body} />}
        <FittedNumber
          text={total ? `Total ${total}` : 'No total'}
          width={width}
          baseSize={typeSize.body}
          color={theme.muted}
        />
      </>
    ),
  };
  if (!onPress) return <View {...row} {...readAs(label)} tabIndex={-1} />;
  return <Touchable {...row} hasSeveralTexts label={label} onPress={() => onPress(index)} />;
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.large,
    borderWidth: stroke.thin,
  },
  // The heavier outline grows inwards, so that no line moves.
  marked: {
    borderWidth: stroke.heavy,
    paddingHorizontal: space.medium - MARK_GROWTH,
    paddingVertical: space.small - MARK_GROWTH,
  },
  place: {
    width: 40,
    marginRight: 'auto',
    textAlign: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
});
