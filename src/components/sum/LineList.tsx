import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { keyboardScrollable } from '@/components/keyboardScrollable';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useRowFocus } from '@/hooks/useRowFocus';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ListedAnswer, ListedLine, Notice } from '@/services/calculator';
import { SMALLEST_TARGET } from '@/services/layout';
import { space } from '@/theme';
import type { Size } from '@/types/geometry';

import { SumAnswer } from './SumAnswer';
import { SumRow } from './SumRow';

const FIRST_ROWS = 8;
/** Of the window's height, for each part of the footer. */
const FOOTER_SHARE = 0.09;

interface LineListProps {
  lines: readonly ListedLine[];
  answer: ListedAnswer | null;
  /** Drawn in the place of the rows when there are none. */
  renderEmpty: (width: number) => ReactNode;
  /** Always in view, and outside the scroll view, so that a button that appears moves no row. */
  renderFooter: (part: Size) => ReactNode;
  notice?: Notice;
  onPressLine?: (index: number) => void;
  onPaste?: () => void;
}

/** A sum as numbered rows, and then its answer. */
export function LineList(props: LineListProps): ReactElement {
  const { lines, answer, renderEmpty, renderFooter, notice, onPressLine, onPaste } = props;
  const { safe, hasSideTabs: isSideways } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const width = useContentWidth();
  const footerPart = {
    width: isSideways ? (width - styles.footer.gap) / 2 : width,
    height: Math.max(SMALLEST_TARGET, safe.height * FOOTER_SHARE),
  };

  // The rest follow at once. A FlatList would put the answer under the rows it had drawn so far.
  const isOpening = useDeferredValue(false, true) && lines.length > FIRST_ROWS;
  const drawn = isOpening ? lines.slice(0, FIRST_ROWS) : lines;
  const { rowRefs, contentRef, scrollProps } = useRowFocus(isOpening ? undefined : notice, onPaste);

  return (
    <View style={[styles.fill, { marginBottom: bottom }]}>
      <ScrollView
        {...scrollProps}
        {...(!onPressLine && keyboardScrollable('Lines'))}
        alwaysBounceVertical={false}
      >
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
      <View style={[styles.footer, isSideways && styles.sideways, { width }]}>
        {renderFooter(footerPart)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  rows: { alignSelf: 'center', paddingBottom: space.small },
  footer: { alignSelf: 'center', gap: space.tiny, paddingVertical: space.tiny },
});
