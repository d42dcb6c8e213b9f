import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { convert, type CurrencyPair } from '@/services/converter';
import { currencyOf } from '@/services/currencies';
import { writeEntry } from '@/services/numbers';
import { useStore } from '@/store';
import { radius, space, stroke, useLook } from '@/theme';

import { CurrencyCard } from './CurrencyCard';

interface NumberProps {
  width: number;
  baseSize: number;
}

function Amount(props: NumberProps): ReactElement {
  const amount = useStore(({ converter }) => converter.amount);
  return <FittedNumber {...props} {...writeEntry(amount)} testID="converter-amount" />;
}

function Result(props: NumberProps): ReactElement {
  const converter = useStore((state) => state.converter);
  const rates = useStore(({ snapshot }) => snapshot.rates);
  const { text, rounded } = convert(converter, rates);
  return <FittedNumber {...props} text={text} rounded={rounded} testID="converter-result" />;
}

const SIDES = {
  fromCode: { testID: 'from-currency', prefix: 'From', Number: Amount },
  toCode: { testID: 'to-currency', prefix: 'To', Number: Result },
};

interface ConverterSideProps extends NumberProps {
  side: keyof CurrencyPair;
  /** A button that shares the currency's row. */
  beside?: ReactNode;
}

/** A currency and its number. The amount, which the keys write to, is the one with an outline. */
export function ConverterSide({ side, beside, width, baseSize }: ConverterSideProps): ReactElement {
  const { testID, prefix, Number } = SIDES[side];
  const navigation = useNavigation();
  const { theme } = useLook();
  const code = useStore(({ converter }) => converter[side]);
  const borderColor = side === 'fromCode' ? theme.accent : theme.background;

  return (
    <View style={styles.side}>
      <View style={styles.row}>
        <CurrencyCard
          testID={testID}
          prefix={prefix}
          rowWidth={width}
          currency={currencyOf(code)}
          icon={beside ? undefined : ChevronRight}
          onPress={() => navigation.navigate('CurrencyPicker', { side })}
        />
        {beside}
      </View>
      <View style={[styles.field, { borderColor }]}>
        <Number width={width - 2 * (stroke.medium + space.small)} baseSize={baseSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { gap: space.tiny },
  row: { flexDirection: 'row', gap: space.tiny },
  field: {
    paddingHorizontal: space.small,
    paddingVertical: space.tiny / 2,
    borderRadius: radius.large,
    borderWidth: stroke.medium,
  },
});
