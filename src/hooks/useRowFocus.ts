import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createRef, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { MAX_NUMBERS_TO_END_LINE } from '@/services/calculator';
import { sendFocusTo } from '@/services/focus';
import { useStore } from '@/store';
import { space } from '@/theme';

import { useHardwareKeyboard } from './useHardwareKeyboard';

interface RowFocus {
  /** One for each row, in order. */
  readonly rowRefs: readonly RefObject<View | null>[];
  /** For the view that holds the rows. */
  readonly contentRef: RefObject<View | null>;
  readonly scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * Brings a list's marked row into view and gives it the focus, and lets a keyboard walk the rows.
 * `mark` is a new object each time that a row is marked.
 */
export function useRowFocus(
  mark?: { readonly lineIndex?: number },
  onPaste?: () => void
): RowFocus {
  const navigation = useNavigation();
  const isInView = useIsFocused();
  const isBehindDialog = useStore(({ question }) => question !== null);
  const [rowRefs] = useState(() =>
    Array.from({ length: MAX_NUMBERS_TO_END_LINE }, createRef<View>)
  );
  const scroller = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offset = useRef(0);

  useEffect(() => {
    const row = rowRefs[mark?.lineIndex ?? -1];
    const content = contentRef.current;
    if (!isInView || !row || !content) return;
    sendFocusTo(row);
    scroller.current?.getNativeScrollRef()?.measure((_x, _y, _width, visibleHeight) =>
      row.current?.measureLayout(content, (_left, top, _rowWidth, height) => {
        // No further than it must, so that a row that is in view stays where it is.
        const leastOffset = top + height + space.small - visibleHeight;
        const y = Math.min(Math.max(offset.current, leastOffset), top - space.small);
        scroller.current?.scrollTo({ y, animated: false });
      })
    );
  }, [isInView, mark, rowRefs]);

  useHardwareKeyboard(isInView && !isBehindDialog, {
    onPaste,
    onKey({ key }, isRepeat) {
      if (key === 'Escape' && !isRepeat) navigation.goBack();
      return key === 'Escape';
    },
    onArrow(across, down) {
      const rows = rowRefs.flatMap(({ current }) => current ?? []);
      const focused = rows.findIndex((row: unknown) => row === document.activeElement);
      const step = across + down;
      const next = focused < 0 && step < 0 ? rows.length - 1 : focused + step;
      rows[next]?.focus();
      if (next >= rows.length) scroller.current?.scrollToEnd({ animated: false });
    },
  });

  return {
    rowRefs,
    contentRef,
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    },
  };
}
