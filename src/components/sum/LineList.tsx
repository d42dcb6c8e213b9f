import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useRowFocus } from '@/hooks/useRowFocus';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ListedAnswer, ListedLine, Notice } from '@/services/calculator';
import { space } from '@/theme';

import { SumAnswer } from './SumAnswer';
import { SumRow } from './SumRow';

const FIRST_ROWS = 8;
/** Of a sideways window's width, where the buttons stand beside the rows. */
const BUTTONS_SHARE = 0.4;

interface LineListProps {
  lines: readonly ListedLine[];
  answer: ListedAnswer | null;
  /** Drawn in the place of the rows when there are none. */
  renderEmpty: (width: number) => ReactNode;
  /** Always in view, and outside the scroll view, so that a button that appears moves no row. */
  renderButtons: (width: number) => ReactNode;
  notice?: Notice;
  onPressLine?: (index: number) => void;
  onPaste?: () => void;
}

/** A sum as numbered rows, and then its answer. */
export function LineList(props: LineListProps): ReactElement {
  const { lines, answer, renderEmpty, renderButtons, notice, onPressLine, onPaste } = props;
  const { safe, hasSideTabs: isSideways } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const columnWidth = useContentWidth();
  const buttonsWidth = isSideways ? Math.floor(safe.width * BUTTONS_SHARE) : columnWidth;
  const width = isSideways ? safe.width - buttonsWidth - 3 * space.medium : columnWidth;

  // The rest follow at once. A FlatList would put the answer under the rows it had drawn so far.
  const isOpening = useDeferredValue(false, true) && lines.length > FIRST_ROWS;
  const drawn = isOpening ? lines.slice(0, FIRST_ROWS) : lines;
  const { rowRefs, contentRef, scrollProps } = useRowFocus(isOpening ? undefined : notice, onPaste);

  return (
    <View style={[styles.fill, isSideways && styles.sideways, { marginBottom: bottom }]}>
      <ScrollView {...scrollProps} alwaysBounceVertical={false}>
        <View ref={contentRef} collapsable={false} style={[styles.rows, { width }]}>
          {lines.length === 0 && renderEmpty(width)}
          {/* Keyed by place, so that a correction refills the rows that are there. */}
          {drawn.map((line, index) => (
            <SumRow
              key={index}
              {...line}
              index={index}
              width={width}
              isMarked={index === notice?.lineIndex}
              rowRef={rowRefs[index]!}
              onPress={onPressLine}
            />
          ))}
          {answer && !isOpening && <SumAnswer {...answer} width={width} />}
        </View>
      </ScrollView>
      <View style={[styles.buttons, { width: buttonsWidth }]}>{renderButtons(buttonsWidth)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row', paddingRight: space.medium },
  rows: { alignSelf: 'center', paddingBottom: space.small },
  buttons: { alignSelf: 'center', gap: space.tiny, paddingVertical: space.small },
});
