import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { EmptyNote } from '@/components/EmptyNote';
import { ScaledText } from '@/components/ScaledText';
import { SumAnswer } from '@/components/sum/SumAnswer';
import { SumRow } from '@/components/sum/SumRow';
import { TitledScreen } from '@/components/TitledScreen';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useSumActions } from '@/hooks/useSumActions';
import { isEmptySum, rowsOf } from '@/services/calculator';
import { useStore } from '@/store';
import { space } from '@/theme';

const FIRST_ROWS = 8;

export function SumScreen(): ReactElement {
  const navigation = useNavigation();
  const sum = useStore(({ calculation }) => calculation.sum);
  const hasKeptSum = useStore(({ calculation }) => !isEmptySum(calculation.kept));
  const rows = rowsOf(sum);
  // The rest follow at once. A FlatList would put the answer under the rows it had drawn so far.
  const isOpening = useDeferredValue(false, true);
  const drawn = isOpening ? rows.slice(0, FIRST_ROWS) : rows;
  const width = useContentWidth();
  const { change, remove, bringBack } = useSumActions();

  return (
    <TitledScreen title="Your sum" onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={useColumnStyle()}>
        <View style={styles.header}>
          {hasKeptSum && (
            <ActionButton
              flips
              testID="sum-restore"
              label="Bring back"
              icon={Undo}
              onPress={bringBack}
            />
          )}
          {rows.length > 0 ? (
            <ScaledText size="caption">Tap a row to change it.</ScaledText>
          ) : (
            <EmptyNote
              title="No numbers yet"
              advice="Type a sum, then check and correct it here."
            />
          )}
        </View>
        {/* Rows are keyed by place, so that the focus stays where it was after a removal. */}
        {drawn.map((row, index) => (
          <SumRow
            key={index}
            row={row}
            index={index}
            width={width}
            onChange={change}
            onRemove={remove}
          />
        ))}
        {drawn.length === rows.length && <SumAnswer sum={sum} width={width} />}
      </ScrollView>
    </TitledScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.small } });
