import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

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

export function SumScreen(): ReactElement {
  const navigation = useNavigation();
  const sum = useStore(({ calculation }) => calculation.sum);
  const hasKeptSum = useStore(({ calculation }) => !isEmptySum(calculation.kept));
  const rows = rowsOf(sum);
  const width = useContentWidth();
  const { change, remove, bringBack } = useSumActions();

  return (
    <TitledScreen title="Your sum" onBack={navigation.goBack}>
      {/* Rows are keyed by place, so that the focus stays where it was after a removal. */}
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <SumRow row={item} index={index} width={width} onChange={change} onRemove={remove} />
        )}
        windowSize={7}
        contentContainerStyle={useColumnStyle()}
        ListHeaderComponent={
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
            {rows.length > 0 && <ScaledText size="caption">Tap a row to change it.</ScaledText>}
          </View>
        }
        ListFooterComponent={<SumAnswer sum={sum} width={width} />}
        ListEmptyComponent={
          <EmptyNote title="No numbers yet" advice="Type a sum, then check and correct it here." />
        }
      />
    </TitledScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.small } });
