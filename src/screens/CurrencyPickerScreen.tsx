import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { PickerRow } from '@/components/converter/PickerRow';
import { SearchField } from '@/components/converter/SearchField';
import { EmptyNote } from '@/components/EmptyNote';
import { SectionTitle } from '@/components/SectionTitle';
import { TitledScreen } from '@/components/TitledScreen';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { pickerItems } from '@/services/currencies/search';
import { useStore } from '@/store';
import type { StackRoutes } from '@/types/routes';

type CurrencyPickerProps = NativeStackScreenProps<StackRoutes, 'CurrencyPicker'>;

export function CurrencyPickerScreen({ navigation, route }: CurrencyPickerProps): ReactElement {
  const { side } = route.params;
  const [query, setQuery] = useState('');
  const favourites = useStore(({ converter }) => converter.favourites);
  const announce = useAnnounce();
  const keyboardHeight = useKeyboardHeight();

  const choose = useCallback(
    (code: string) => {
      useStore.getState().chooseCurrency(side, code);
      announce.conversion();
      navigation.goBack();
    },
    [announce, navigation, side]
  );

  return (
    <TitledScreen
      title={side === 'fromCode' ? 'Convert from' : 'Convert to'}
      onBack={navigation.goBack}
    >
      <SearchField query={query} onChange={setQuery} />
      <FlatList
        // A new search starts at the top, and draws one screenful before the rest.
        key={query}
        data={pickerItems(query, favourites)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.code)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <PickerRow currency={item} onChoose={choose} />
          )
        }
        initialNumToRender={10}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useColumnStyle()}
        ListFooterComponent={<View testID="keyboard-room" style={{ height: keyboardHeight }} />}
        ListEmptyComponent={
          <EmptyNote
            title="No matching currency"
            advice="Try a code such as EUR, or part of a name."
          />
        }
      />
    </TitledScreen>
  );
}
