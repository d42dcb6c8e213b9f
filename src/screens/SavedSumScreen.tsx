import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EmptyNote } from '@/components/EmptyNote';
import { SavedSum } from '@/components/history/SavedSum';
import { TitledScreen } from '@/components/TitledScreen';
import { useStore } from '@/store';
import type { StackRoutes } from '@/types/routes';

type SavedSumProps = NativeStackScreenProps<StackRoutes, 'SavedSum'>;

export function SavedSumScreen({ navigation, route }: SavedSumProps): ReactElement {
  const entry = useStore(({ history }) => history.find(({ id }) => id === route.params.entryId));
  return (
    <TitledScreen title="Saved sum" onBack={navigation.goBack}>
      {entry ? (
        <SavedSum entry={entry} onUsed={navigation.popToTop} />
      ) : (
        <EmptyNote title="This sum was deleted" advice="Go back to see the others." />
      )}
    </TitledScreen>
  );
}
