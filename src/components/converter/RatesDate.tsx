import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import { readAs } from '@/components/readAs';
import { utcTime } from '@/services/dates';
import {
  fitWords,
  heightOf,
  innerWidth,
  LEGIBLE_SIZE,
  sizeWithin,
  widthInEm,
  type TextFit,
  type TextRoom,
} from '@/services/layout';
import { useStore } from '@/store';
import { selectRatesDate, selectRatesWarning } from '@/store/slices/ratesSlice';
import { radius, space, useLook } from '@/theme';

interface RatesDateProps {
  room: TextRoom;
  /** What a message leaves of the room. If that is too little, the date waits until it has gone. */
  freeHeight: number;
}

const OFFLINE = 'Offline';
const WARNING_SIZE = 24;
const BADGE_SIZE_TO_WIDTH = 1 / 20;

/** The date of the rates, with its warning and the offline badge. */
export function RatesDate({ room, freeHeight }: RatesDateProps): ReactElement | null {
  const { theme, numberFormat } = useLook();
  const date = `Rates as of ${utcTime(useStore(selectRatesDate))}`;
  const warning = useStore(selectRatesWarning);
  const isOffline = useStore((state) => state.isOffline);

  const largestBadge = Math.max(LEGIBLE_SIZE, room.width * BADGE_SIZE_TO_WIDTH);
  let { width } = room;
  if (warning) width -= WARNING_SIZE + styles.row.gap;
  if (isOffline)
    width = innerWidth(width, styles.badge) - widthInEm(OFFLINE) * largestBadge - styles.row.gap;

  const weight = warning ? 'heavy' : 'plain';
  const fitted = (words: string): TextFit =>
    fitWords(words, { ...room, width }, numberFormat, weight);
  const inFull = warning ? `${date} (${warning})` : date;
  let fit = fitted(inFull);
  // The warning's words give way before the date is hard to read. Its sign and colour stay.
  if (fit.fontSize < sizeWithin(room.fontSize, LEGIBLE_SIZE)) fit = fitted(date);
  if (heightOf(fit) > freeHeight) return null;

  return (
    <View style={[styles.row, { width: room.width }]}>
      <View {...readAs(inFull)} testID="rates-date" style={[styles.row, styles.fill]}>
        {warning && <Glyph icon={TriangleAlert} color={theme.warning} size={WARNING_SIZE} />}
        <FittedWords
          size={fit.fontSize}
          weight={weight}
          color={warning ? theme.warning : theme.muted}
          style={styles.fill}
        >
          {fit.lines.join('')}
        </FittedWords>
      </View>
      {isOffline && (
        <View testID="offline-badge" style={[styles.badge, { backgroundColor: theme.foreground }]}>
          <FittedWords
            size={sizeWithin(room.fontSize, largestBadge)}
            weight="heavy"
            color={theme.background}
          >
            {OFFLINE}
          </FittedWords>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  badge: { paddingHorizontal: space.tiny, borderRadius: radius.small },
  fill: { flex: 1 },
});
