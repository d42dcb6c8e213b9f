import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Glyph } from '@/components/Glyph';
import { ScaledText } from '@/components/ScaledText';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { Currency } from '@/services/currencies';
import { SMALLEST_TARGET } from '@/services/layout';
import { useStore } from '@/store';
import { radius, space, useLook } from '@/theme';

import { CurrencyCard } from './CurrencyCard';

export const LOWEST_ROW = SMALLEST_TARGET + space.small;

interface PickerRowProps {
  currency: Currency;
  isCurrent: boolean;
  onChoose: (code: string) => void;
}

/** A tab on top of the card, since a name in large text leaves no room for a tick inside it. */
function CurrentMark(): ReactElement {
  const { accent, accentText } = useLook().theme;
  return (
    <View aria-hidden style={[styles.mark, styles.apart, { backgroundColor: accent }]}>
      <Glyph icon={Check} color={accentText} />
      <ScaledText size="caption" weight="heavy" color={accentText}>
        Current
      </ScaledText>
    </View>
  );
}

export const PickerRow = memo(function PickerRow({
  currency,
  isCurrent,
  onChoose,
}: PickerRowProps): ReactElement {
  const { code, name } = currency;
  const isFavourite = useStore(({ converter }) => converter.favourites.includes(code));
  return (
    <>
      {isCurrent && <CurrentMark />}
      <View style={[styles.row, !isCurrent && styles.apart]}>
        <CurrencyCard
          testID={`currency-${code}`}
          role="radio"
          aria-checked={isCurrent}
          currency={currency}
          width={useContentWidth() - SMALLEST_TARGET - styles.row.gap}
          onPress={() => onChoose(code)}
        />
        <ActionButton
          testID={`favourite-${code}`}
          role="checkbox"
          aria-checked={isFavourite}
          label={`Favourite ${name}`}
          text={null}
          icon={Star}
          isIconFilled={isFavourite}
          kind={isFavourite ? 'primary' : 'plain'}
          onPress={() => useStore.getState().toggleFavourite(code)}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small },
  apart: { marginTop: space.small },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.tiny,
    marginLeft: radius.large,
    paddingHorizontal: space.small,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
  },
});
