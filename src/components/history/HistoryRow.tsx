import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { NumberText } from '@/components/NumberText';
import { ScaledText } from '@/components/ScaledText';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDeleteGesture } from '@/hooks/useDeleteGesture';
import { useTabArea } from '@/hooks/useTabArea';
import { useWording } from '@/hooks/useWording';
import { labelHistoryEntry } from '@/services/announcements';
import { localTime } from '@/services/dates';
import { NOT_FINISHED, writeHistoryEntry, type HistoryEntry } from '@/services/history';
import { fitHistoryRow } from '@/services/layout';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { space, stroke, useLook } from '@/theme';

const BUTTON_WIDTH = 104;
const BESIDE_TEXT = BUTTON_WIDTH + space.small + 2 * (space.medium + stroke.thin);

interface HistoryRowProps {
  entry: HistoryEntry;
  onRecall: (entry: HistoryEntry) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  onRecall,
}: HistoryRowProps): ReactElement {
  const { theme, numberFormat, fittedScale } = useLook();
  const navigation = useNavigation();
  const wording = useWording();
  const { sum, answer } = writeHistoryEntry(entry, wording.twoDecimals);
  const time = (entry.notFinished ? `${NOT_FINISHED}. ` : '') + localTime(entry.createdAt);
  const words = labelHistoryEntry(entry, wording);
  const shown = localise(`${sum} ${answer}`, numberFormat);
  const room = { width: useContentWidth() - BESIDE_TEXT, height: useTabArea().height };
  const fit = fitHistoryRow({ sum, answer }, room, fittedScale, numberFormat);

  const offerDelete = useCallback(
    () => useStore.getState().askToDeleteEntry(entry.id, shown),
    [entry.id, shown]
  );
  const { gesture, slideStyle } = useDeleteGesture(offerDelete);

  // A pointer that has swiped or held the row still presses it as it lets go.
  function recall(): void {
    if (!useStore.getState().question) onRecall(entry);
  }

  return (
    <View style={styles.row}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.fill, slideStyle]}>
          <Card
            testID="history-entry"
            label={`${words}. ${time}`}
            onPress={recall}
            style={styles.card}
          >
            <NumberText fontSize={fit.sum.fontSize} lines={fit.sum.lines} align="right" />
            <NumberText {...fit.answer} align="right" />
            <ScaledText size="caption" color={theme.muted}>
              {time}
            </ScaledText>
          </Card>
        </Animated.View>
      </GestureDetector>
      <View style={styles.buttons}>
        <ActionButton
          testID="history-open"
          label={`Open ${words}`}
          text="Open"
          onPress={() => navigation.navigate('SavedSum', { entryId: entry.id })}
        />
        <ActionButton
          testID="history-delete"
          label={`Delete ${words}`}
          text={null}
          icon={Trash}
          onPress={offerDelete}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.small, marginTop: space.small },
  fill: { flex: 1 },
  buttons: { width: BUTTON_WIDTH, gap: space.small },
  card: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});
