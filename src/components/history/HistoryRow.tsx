import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { FittedNumber } from '@/components/FittedNumber';
import { FittedSum } from '@/components/FittedSum';
import { ScaledText } from '@/components/ScaledText';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useSwipe } from '@/hooks/useSwipe';
import { useWording } from '@/hooks/useWording';
import { labelHistoryEntry } from '@/services/announcements';
import { localTime } from '@/services/dates';
import {
  briefExpression,
  NOT_FINISHED,
  writeHistoryEntry,
  type HistoryEntry,
} from '@/services/history';
import { innerWidth } from '@/services/layout';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { space, stroke, typeSize, useLook } from '@/theme';

const ANSWER_SIZE = 40;
/** A longer sum shows only its end, so that the answer is never far below. Open shows it all. */
const SUM_HEIGHT = 76;
/** In a narrower column the buttons go under the entry, which then has the whole width. */
const LEAST_WIDTH_BESIDE_BUTTONS = 500;
const BUTTONS_WIDTH = 196;

interface HistoryRowProps {
  entry: HistoryEntry;
  onRecall: (entry: HistoryEntry) => void;
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { entry, onRecall } = props;
  const { theme } = useLook();
  const navigation = useNavigation();
  const wording = useWording();
  const { sum, answer } = writeHistoryEntry(entry, wording.twoDecimals);
  const time = localTime(entry.createdAt);
  const words = labelHistoryEntry(entry, wording);

  const rowWidth = useContentWidth();
  const hasButtonsBeside = rowWidth >= LEAST_WIDTH_BESIDE_BUTTONS;
  const cardWidth = hasButtonsBeside ? rowWidth - BUTTONS_WIDTH - styles.entry.gap : rowWidth;
  const width = innerWidth(cardWidth, styles.card);

  const offerDelete = useCallback(() => {
    const equation = `${briefExpression(entry, wording.twoDecimals)} ${sum.at(-1)} ${answer}`;
    useStore.getState().askToDeleteEntry(entry.id, localise(equation, wording.format));
  }, [entry, sum, answer, wording]);
  const { gesture, slideStyle } = useSwipe(offerDelete);

  return (
    <View style={[styles.entry, hasButtonsBeside && styles.row]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[{ width: cardWidth }, slideStyle]}>
          <Card
            testID="history-entry"
            label={[words, entry.notFinished && NOT_FINISHED, time].filter(Boolean).join('. ')}
            onPress={() => onRecall(entry)}
            onHold={offerDelete}
            style={styles.card}
          >
            <FittedSum text={sum} width={width} height={SUM_HEIGHT} baseSize={typeSize.body} />
            {/* With the space that makes the row's text read as one equation. */}
            <FittedNumber text={` ${answer}`} width={width} baseSize={ANSWER_SIZE} />
            {entry.notFinished && <ScaledText weight="heavy">{NOT_FINISHED}</ScaledText>}
            <ScaledText size="caption" color={theme.muted}>
              {time}
            </ScaledText>
          </Card>
        </Animated.View>
      </GestureDetector>
      <View style={[styles.row, styles.grow]}>
        <ActionButton
          testID="history-open"
          label={`Open ${words}`}
          text="Open"
          onPress={() => navigation.navigate('SavedSum', { entryId: entry.id })}
          style={styles.grow}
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
  entry: { gap: space.tiny, marginBottom: space.huge },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.tiny },
  grow: { flexGrow: 1, flexShrink: 1 },
  card: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingHorizontal: space.small,
    borderWidth: stroke.thin,
  },
});
