import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import type { CurrencyPair } from '@/services/converter';
import { currencyOf } from '@/services/currencies';
import { fitCurrency, type ConverterLayout } from '@/services/layout';
import { useStore } from '@/store';
import { space, useLook } from '@/theme';

import { describeCurrency } from './CurrencyCard';
import { Flag } from './Flag';

const SIDES = {
  fromCode: { testID: 'from-currency', prefix: 'From' },
  toCode: { testID: 'to-currency', prefix: 'To' },
};

interface CurrencyButtonProps {
  side: keyof CurrencyPair;
  layout: ConverterLayout;
}

/** Opens the picker. Where room is short, its name gives way and its flag and code stay. */
export function CurrencyButton({ side, layout }: CurrencyButtonProps): ReactElement {
  const { testID, prefix } = SIDES[side];
  const navigation = useNavigation();
  const { theme } = useLook();
  const currency = currencyOf(useStore(({ converter }) => converter[side]));
  const hasRate = useStore(({ snapshot }) => currency.code in snapshot.rates);
  const { codeSize, nameSize } = fitCurrency(currency, layout);

  return (
    <Card
      testID={testID}
      label={`${prefix}, ${describeCurrency(currency, hasRate)}`}
      onPress={() => navigation.navigate('CurrencyPicker', { side })}
      style={[
        layout.currency,
        layout.hasNames ? styles.named : styles.bare,
        !hasRate && styles.withoutRate,
      ]}
    >
      <Flag flag={currency.flag} />
      <FittedWords size={codeSize} weight="heavy">
        {currency.code}
      </FittedWords>
      {layout.hasNames && (
        <>
          <FittedWords size={nameSize} style={styles.name}>
            {currency.name}
          </FittedWords>
          <Glyph icon={ChevronRight} color={theme.foreground} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  named: { gap: space.small, paddingHorizontal: space.small, paddingVertical: 0 },
  bare: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  withoutRate: { borderStyle: 'dashed' },
  name: { flex: 1 },
});
