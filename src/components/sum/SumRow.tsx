import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { NumberRow } from '@/components/NumberRow';
import { ScaledText } from '@/components/ScaledText';
import { describeRow } from '@/services/announcements/calculatorWords';
import { writeRow, type TotalledRow } from '@/services/calculator';
import {
  fitText,
  numberWidthInEm,
  SMALLEST_TARGET,
  wrapNumber,
  type TextFit,
} from '@/services/layout';
import { inWords, localise, withRoundingMark, writeValue } from '@/services/numbers';
import { radius, space, stroke, typeSize, useLook } from '@/theme';

const NUMBER_SIZE = 40;
const AROUND_TEXT = SMALLEST_TARGET + space.small + 2 * (space.medium + stroke.thin);

interface SumRowProps {
  row: TotalledRow;
  index: number;
  width: number;
  onChange: (index: number) => void;
  onRemove: (index: number) => void;
}

/** One number of the sum, with its place, its operator and the total so far. */
export const SumRow = memo(function SumRow(props: SumRowProps): ReactElement {
  const { row, index, width, onChange, onRemove } = props;
  const { theme, numberFormat, fittedScale } = useLook();
  const place = String(index + 1);
  const words = describeRow(row, index, numberFormat);
  const total = row.total && `Total ${withRoundingMark(writeValue(row.total))}`;

  const room = { width: width - AROUND_TEXT, groupMark: numberFormat.groupMark };
  const smallSize = typeSize.body * fittedScale;
  const placeWidth = numberWidthInEm(place) * smallSize + 2 * space.small;
  const fitNumber = (numberWidth: number): TextFit =>
    fitText(localise(writeRow(row), numberFormat), {
      ...room,
      width: numberWidth,
      fontSize: NUMBER_SIZE * fittedScale,
    });
  const besidePlace = fitNumber(room.width - placeWidth - space.large);
  // A number that would have to wrap goes under its place, where it has the whole width.
  const isBeside = besidePlace.lines.length === 1;

  return (
    <View style={styles.row}>
      <Card
        testID="sum-row"
        label={`Change ${words}${total ? `. ${inWords(total, numberFormat)}` : ''}`}
        onPress={() => onChange(index)}
        style={styles.card}
      >
        <View style={isBeside && styles.sideBySide}>
          <View style={[styles.place, { width: placeWidth, backgroundColor: theme.foreground }]}>
            <ScaledText
              size={smallSize}
              weight="heavy"
              color={theme.background}
              style={styles.centred}
            >
              {place}
            </ScaledText>
          </View>
          <NumberRow rounded={false} fit={isBeside ? besidePlace : fitNumber(room.width)} />
        </View>
        {total && (
          <NumberRow
            rounded={false}
            fit={wrapNumber(localise(total, numberFormat), { ...room, fontSize: smallSize })}
          />
        )}
      </Card>
      <ActionButton
        flips
        testID="sum-remove"
        label={`Remove ${words}`}
        text={null}
        icon={Trash}
        onPress={() => onRemove(index)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.small, marginTop: space.small },
  card: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 0,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  place: { borderRadius: radius.small },
  centred: { textAlign: 'center' },
});
