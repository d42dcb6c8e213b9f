import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { PickerList } from '@/components/converter/PickerList';
import { SearchField } from '@/components/converter/SearchField';
import { TitledScreen } from '@/components/TitledScreen';
import { useWording } from '@/hooks/useWording';
import { announcements } from '@/services/announcements';
import { pickerItems } from '@/services/currencies/search';
import { announce } from '@/services/feedback';
import { useStore } from '@/store';
import type { StackRoutes } from '@/types/routes';

type CurrencyPickerProps = NativeStackScreenProps<StackRoutes, 'CurrencyPicker'>;

export function CurrencyPickerScreen({ navigation, route }: CurrencyPickerProps): ReactElement {
  const { side } = route.params;
  const [query, setQuery] = useState('');
  const wording = useWording();
  // As they were on opening, so that a row stays under the finger that stars it.
  const [favourites] = useState(() => useStore.getState().converter.favourites);
  const items = useMemo(() => pickerItems(query, favourites), [query, favourites]);
  const currentCode = useStore(({ converter }) => converter[side]);

  const choose = useCallback(
    (code: string) =>
      useStore.getState().chooseCurrency(side, code, () => {
        announce(announcements.conversion(useStore.getState(), wording));
        navigation.goBack();
      }),
    [navigation, side, wording]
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
