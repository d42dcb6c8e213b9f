import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ScaledText } from '@/components/ScaledText';
import type { TouchableProps } from '@/components/Touchable';
import { NO_RATE } from '@/services/converter';
import type { Currency } from '@/services/currencies';
import { innerWidth, widestWordInEm } from '@/services/layout';
import { useStore } from '@/store';
import { space, stroke, typeSize, useLook } from '@/theme';

import { Flag, FLAG_SIZE } from './Flag';

interface CurrencyCardProps extends Omit<TouchableProps, 'label'> {
  currency: Currency;
  width: number;
}

export function describeCurrency({ code, name }: Currency, hasRate: boolean): string {
  return `${code}, ${name}${hasRate ? '' : `, ${NO_RATE}`}`;
}

/** A currency in a list, as high as its name needs. */
export function CurrencyCard({ currency, width, ...props }: CurrencyCardProps): ReactElement {
  const { code, name, flag } = currency;
  const { theme, flowingScale } = useLook();
  const hasRate = useStore(({ snapshot }) => code in snapshot.rates);
  const color = hasRate ? theme.foreground : theme.muted;
  const wordWidth =
    widestWordInEm(hasRate ? name : `${name} ${NO_RATE}`) * typeSize.caption * flowingScale;
  // Where a word would otherwise break in two, the name goes under the flag.
  const isStacked = wordWidth > innerWidth(width, styles.card) - FLAG_SIZE.width - styles.card.gap;

  return (
    <Card
      {...props}
      label={describeCurrency(currency, hasRate)}
      style={[styles.card, isStacked && styles.stacked, !hasRate && styles.withoutRate]}
    >
      <Flag flag={flag} />
      <View style={!isStacked && styles.words}>
        <ScaledText weight="heavy" color={color}>
          {code}
        </ScaledText>
        <ScaledText size="caption" color={color}>
          {name}
        </ScaledText>
        {!hasRate && (
          <ScaledText size="caption" weight="heavy" color={color}>
            {NO_RATE}
          </ScaledText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: space.small,
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderWidth: stroke.thin,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: space.small },
  withoutRate: { borderStyle: 'dashed' },
  words: { flex: 1 },
});
