import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyNote } from '@/components/EmptyNote';
import { HistoryRow } from '@/components/history/HistoryRow';
import { TitledScreen } from '@/components/TitledScreen';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useWording } from '@/hooks/useWording';
import { announcements } from '@/services/announcements';
import { plainOperand, putNumber } from '@/services/calculator';
import { announce } from '@/services/feedback';
import type { HistoryEntry } from '@/services/history';
import { carried, fromExactText } from '@/services/numbers';
import { useStore } from '@/store';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const history = useStore((state) => state.history);
  const hasUnreadable = useStore((state) => state.hasUnreadableHistory);
  const askToClearHistory = useStore((state) => state.askToClearHistory);
  const wording = useWording();

  const recall = useCallback(
    (entry: HistoryEntry) => {
      const result = plainOperand(carried(fromExactText(entry.exact)));
      const { calculation } = useStore.getState().applyStep(putNumber, result);
      announce(announcements.calculation(calculation, wording));
      navigation.goBack();
    },
    [navigation, wording]
  );

  const clearAll = { testID: 'history-clear', label: 'Clear all', onPress: askToClearHistory };
  return (
    <TitledScreen
      title="History"
      onBack={navigation.goBack}
      button={history.length > 0 || hasUnreadable ? clearAll : undefined}
    >
      {/* Here and not at the root, so that start-up does not load the gesture library. */}
      <GestureHandlerRootView>
        <FlatList
          data={history}
          renderItem={({ item }) => <HistoryRow entry={item} onRecall={recall} />}
          alwaysBounceVertical={false}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={useColumnStyle()}
          ListHeaderComponent={
            hasUnreadable ? (
              <EmptyNote
                title={`Couldn't read ${history.length > 0 ? 'some of ' : ''}your history`}
                advice="New sums are still kept. Clear all starts a fresh history."
              />
            ) : null
          }
          ListEmptyComponent={
            hasUnreadable ? null : (
              <EmptyNote title="No calculations yet" advice="Press = and your sum is kept here." />
            )
          }
        />
      </GestureHandlerRootView>
    </TitledScreen>
  );
}
