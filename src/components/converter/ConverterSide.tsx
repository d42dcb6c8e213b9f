import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { Note } from '@/components/Note';
import { convert, type CurrencyPair } from '@/services/converter';
import { FIELD_STROKE, fitNote, heightOf, type ConverterLayout } from '@/services/layout';
import { inWords, withRoundingMark, writeEntry } from '@/services/numbers';
import { useStore } from '@/store';
import { radius, useLook } from '@/theme';

import { CurrencyButton } from './CurrencyButton';

interface NumberProps {
  layout: ConverterLayout;
}

function Amount({ layout: { number, numberBase, captionSize } }: NumberProps): ReactElement {
  const { numberFormat } = useLook();
  const amount = writeEntry(useStore(({ converter }) => converter.amount));
  const refusal = useStore(({ refusal, screen }) => (screen === 'Converter' ? refusal : null));
  const note = refusal && fitNote(refusal, number.width, captionSize, number.height / 2);
  return (
    <>
      {note && <Note testID="converter-note" words={refusal} fontSize={note.fontSize} />}
      <FittedNumber
        {...amount}
        testID="converter-amount"
        label={`Amount, ${inWords(withRoundingMark(amount), numberFormat)}`}
        width={number.width}
        height={number.height - (note ? heightOf(note) : 0)}
        baseSize={numberBase}
      />
    </>
  );
}

function Result({ layout: { number, numberBase } }: NumberProps): ReactElement {
  const { numberFormat } = useLook();
  const converter = useStore((state) => state.converter);
  const rates = useStore(({ snapshot }) => snapshot.rates);
  const result = convert(converter, rates);
  return (
    <FittedNumber
      {...number}
      text={result.text}
      rounded={result.rounded}
      testID="converter-result"
      label={`Result, ${inWords(withRoundingMark(result), numberFormat)}`}
      baseSize={numberBase}
    />
  );
}

/** A currency and its number. The amount, which the keys write to, is the one with an outline. */
export function ConverterSide({
  side,
  layout,
}: NumberProps & { side: keyof CurrencyPair }): ReactElement {
  const { gap, hasNames, field, inset } = layout;
  const { theme } = useLook();
  const isAmount = side === 'fromCode';
  const borderColor = isAmount ? theme.accent : theme.background;

  return (
    <View style={[!hasNames && styles.row, { gap }]}>
      <CurrencyButton side={side} layout={layout} />
      <View style={[styles.field, field, inset, { borderColor }]}>
        {isAmount ? <Amount layout={layout} /> : <Result layout={layout} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { justifyContent: 'center', borderRadius: radius.large, borderWidth: FIELD_STROKE },
});
