import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import { WrappedWords } from '@/components/WrappedWords';
import type { CurrencyPair } from '@/services/converter';
import { currencyOf } from '@/services/currencies';
import {
  innerSize,
  labelSize,
  sizeWithin,
  widthInEm,
  type ConverterLayout,
} from '@/services/layout';
import { useStore } from '@/store';
import { GLYPH_SIZE, space, stroke, useLook } from '@/theme';

import { describeCurrency } from './CurrencyCard';
import { Flag, FLAG_SIZE } from './Flag';

const SIDES = {
  fromCode: { testID: 'from-currency', role: 'Convert from' },
  toCode: { testID: 'to-currency', role: 'Convert to' },
};

/** Capitals have no tails, so their line can be lower than other text's. */
const CODE = { shareOfWords: 1.2, largestSize: 36, lineHeight: 1.1 };

interface CurrencyButtonProps {
  side: keyof CurrencyPair;
  layout: ConverterLayout;
}

/** Opens the picker. Where room is short, its name gives way and its flag and code stay. */
export function CurrencyButton({ side, layout }: CurrencyButtonProps): ReactElement {
  const { testID, role } = SIDES[side];
  const navigation = useNavigation();
  const { theme, fittedScale } = useLook();
  const currency = currencyOf(useStore(({ converter }) => converter[side]));
  const hasRate = useStore(({ snapshot }) => currency.code in snapshot.rates);

  const shape = layout.hasNames ? styles.named : styles.bare;
  const { width, height } = innerSize(layout.currency, shape);
  const fontSize = layout.base.words * fittedScale;
  const codeHeight = layout.hasNames ? height : height - FLAG_SIZE.height;
  const largestCode = labelSize(currency.code, width, CODE.largestSize);
  const codeSize = sizeWithin(
    fontSize * CODE.shareOfWords,
    largestCode,
    codeHeight / CODE.lineHeight
  );
  // Beside the code at its largest, so that the name does not shrink as the code grows.
  const besideName = [FLAG_SIZE.width, widthInEm(currency.code) * largestCode, GLYPH_SIZE];
  const nameWidth = besideName.reduce((left, part) => left - part - shape.gap, width);

  return (
    <Card
      testID={testID}
      label={`${describeCurrency(currency, hasRate)}. ${role}`}
      onPress={() => navigation.navigate('CurrencyPicker', { side })}
      style={[layout.currency, shape, !hasRate && styles.withoutRate]}
    >
      <Flag flag={currency.flag} />
      <FittedWords
        size={codeSize}
        weight="heavy"
        style={{ lineHeight: codeSize * CODE.lineHeight }}
      >
        {currency.code}
      </FittedWords>
      {layout.hasNames && (
        <>
          <WrappedWords
            words={currency.name}
            room={{ width: nameWidth, height, fontSize }}
            style={styles.name}
          />
          <Glyph icon={ChevronRight} color={theme.foreground} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  named: {
    gap: space.small,
    paddingHorizontal: space.small,
    paddingVertical: 0,
    borderWidth: stroke.thin,
  },
  bare: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: stroke.thin,
  },
  withoutRate: { borderStyle: 'dashed' },
  name: { flex: 1 },
});
