import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { useWording } from '@/hooks/useWording';
import { convert, type CurrencyPair } from '@/services/converter';
import type { ConverterLayout } from '@/services/layout';
import { inWords, withRoundingMark, writeEntry } from '@/services/numbers';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { CurrencyButton } from './CurrencyButton';

interface NumberProps {
  layout: ConverterLayout;
}

function Amount({ layout: { number, base } }: NumberProps): ReactElement {
  const { format, twoDecimals } = useWording();
  const entry = useStore(({ converter }) => converter.amount);
  const amount = writeEntry(entry, twoDecimals);
  return (
    <FittedNumber
      {...number}
      {...amount}
      testID="converter-amount"
      label={`Amount, ${inWords(withRoundingMark(amount), format)}`}
      baseSize={base.number}
    />
  );
}

function Result({ layout: { number, base } }: NumberProps): ReactElement {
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
      baseSize={base.number}
    />
  );
}

/** A currency and its number. The amount, which the keys write to, is the one with an outline. */
export function ConverterSide({
  side,
  layout,
}: NumberProps & { side: keyof CurrencyPair }): ReactElement {
  const { gap, hasNames, field } = layout;
  const { theme } = useLook();
  const isAmount = side === 'fromCode';
  const borderColor = isAmount ? theme.accent : theme.background;

  return (
    <View style={[styles.side, !hasNames && styles.row, { gap }]}>
      <CurrencyButton side={side} layout={layout} />
      <View style={[styles.field, field, { borderColor }]}>
        {isAmount ? <Amount layout={layout} /> : <Result layout={layout} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  row: { flexDirection: 'row' },
  field: { flex: 1, justifyContent: 'center' },
});
