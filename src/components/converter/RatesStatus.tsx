import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note, noteHeight } from '@/components/Note';
import { NumberText } from '@/components/NumberText';
import { useMessage } from '@/hooks/useMessage';
import { writeRateLine } from '@/services/converter';
import { labelSize, LINE_HEIGHT, sizeWithin, type ConverterLayout } from '@/services/layout';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { RatesDate } from './RatesDate';

/** The rate on the first of three lines, and its date and any message under it. */
export function RatesStatus({ layout }: { layout: ConverterLayout }): ReactElement {
  const { status, base } = layout;
  const { numberFormat, fittedScale } = useLook();
  const fromCode = useStore(({ converter }) => converter.fromCode);
  const toCode = useStore(({ converter }) => converter.toCode);
  const rates = useStore(({ snapshot }) => snapshot.rates);
  const message = useMessage();

  const line = { width: status.width, height: status.height / 3 };
  const rate = localise(writeRateLine({ fromCode, toCode }, rates), numberFormat);
  const lineSize = sizeWithin(base.words * fittedScale, line.height / LINE_HEIGHT);
  const rateSize = labelSize(rate, line.width, lineSize);
  const messageHeight = message
    ? noteHeight(message, { ...line, height: lineSize * LINE_HEIGHT }, numberFormat)
    : 0;

  return (
    <View style={[styles.status, status]}>
      <NumberText testID="rate-line" fontSize={rateSize} lines={[rate]} style={styles.rate} />
      <RatesDate
        room={{ ...line, height: 2 * line.height, fontSize: base.caption * fittedScale }}
        freeHeight={status.height - rateSize * LINE_HEIGHT - messageHeight}
      />
      {message && (
        <Note
          {...message}
          testID="converter-note"
          width={line.width}
          height={messageHeight}
          baseSize={base.words}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start' },
  // The longest rates have no width to spare for the spacing of other numbers.
  rate: { alignSelf: 'stretch', letterSpacing: 0 },
});
