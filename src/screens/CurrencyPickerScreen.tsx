import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { PickerList } from '@/components/converter/PickerList';
import { SearchField } from '@/components/converter/SearchField';
import { TitledScreen } from '@/components/TitledScreen';
import { useAnnounce } from '@/hooks/useAnnounce';
import { pickerItems } from '@/services/currencies/search';
import { useStore } from '@/store';
import type { StackRoutes } from '@/types/routes';

type CurrencyPickerProps = NativeStackScreenProps<StackRoutes, 'CurrencyPicker'>;

export function CurrencyPickerScreen({ navigation, route }: CurrencyPickerProps): ReactElement {
  const { side } = route.params;
  const [query, setQuery] = useState('');
  const announce = useAnnounce();
  // As they were on opening, so that a row stays under the finger that stars it.
  const [favourites] = useState(() => useStore.getState().converter.favourites);
  const items = useMemo(() => pickerItems(query, favourites), [query, favourites]);
  const currentCode = useStore(({ converter }) => converter[side]);

  const choose = useCallback(
    (code: string) =>
      useStore.getState().chooseCurrency(side, code, () => {
        announce.conversion();
        navigation.goBack();
      }),
    [announce, navigation, side]
  );

  return (
    <TitledScreen
      title={side === 'fromCode' ? 'Convert from' : 'Convert to'}
      onBack={navigation.goBack}
    >
      <SearchField query={query} onChange={setQuery} />
      <PickerList items={items} currentCode={currentCode} onChoose={choose} />
    </TitledScreen>
  );
}
