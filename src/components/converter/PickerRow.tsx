import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { Currency } from '@/services/currencies';
import { useStore } from '@/store';
import { space } from '@/theme';

import { CurrencyCard } from './CurrencyCard';

interface PickerRowProps {
  currency: Currency;
  onChoose: (code: string) => void;
}

export const PickerRow = memo(function PickerRow({
  currency,
  onChoose,
}: PickerRowProps): ReactElement {
  const { code, name } = currency;
  const isFavourite = useStore(({ converter }) => converter.favourites.includes(code));
  return (
    <View style={styles.row}>
      <CurrencyCard
        testID={`currency-${code}`}
        currency={currency}
        rowWidth={useContentWidth()}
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
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small, marginTop: space.small },
});
