import { memo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { FittedSum } from '@/components/FittedSum';
import { FittedWords } from '@/components/FittedWords';
import { readAs } from '@/components/readAs';
import { Touchable } from '@/components/Touchable';
import { labelLine } from '@/services/announcements';
import type { ListedLine } from '@/services/calculator';
import { innerWidth, labelSize } from '@/services/layout';
import { faceOf, paint, radius, space, stroke, typeSize, useLook } from '@/theme';

const LINE_SIZE = 36;

interface SumRowProps extends ListedLine {
  index: number;
  width: number;
  /** It has just been corrected or pasted. */
  isMarked: boolean;
  rowRef: RefObject<View | null>;
  /** Absent for a sum from the history, which is only read. */
  onPress?: (index: number) => void;
}

/** One line of the sum, with its place, its amount and the total so far. */
export const SumRow = memo(function SumRow(props: SumRowProps): ReactElement {
  const { text, amount, total, index, isMarked, rowRef, onPress } = props;
  const { theme, numberFormat, fittedScale } = useLook();
  const label = labelLine(props, index, numberFormat);
  const width = innerWidth(props.width, styles.row);
  const lineWidth = width - styles.place.width - space.small;
  const place = `${index + 1}`;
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
        {/* Filled, so that it is not read as a digit of the line. */}
        <FittedWords
          size={labelSize(place, styles.place.width - space.tiny, typeSize.caption * fittedScale)}
          weight="heavy"
          color={theme.background}
          style={[styles.place, { backgroundColor: theme.foreground }]}
        >
          {place}
        </FittedWords>
        <FittedSum text={text} width={lineWidth} baseSize={LINE_SIZE} />
        {amount && (
          <FittedNumber
            text={`is ${amount}`}
            width={width}
            baseSize={typeSize.body}
            style={styles.wholeWidth}
          />
        )}
        <FittedNumber
          text={total ? `Total ${total}` : 'No total'}
          width={width}
          baseSize={typeSize.body}
          color={theme.muted}
          style={styles.wholeWidth}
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
    padding: space.small,
    borderRadius: radius.large,
    borderWidth: stroke.thin,
  },
  // The heavier outline grows inwards, so that no line moves.
  marked: { borderWidth: stroke.heavy, padding: space.small + stroke.thin - stroke.heavy },
  place: {
    width: 40,
    marginRight: 'auto',
    textAlign: 'center',
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  wholeWidth: { width: '100%' },
});
