import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';

import { EmptyNote } from '@/components/EmptyNote';
import { SectionTitle } from '@/components/SectionTitle';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTabArea } from '@/hooks/useTabArea';
import type { PickerItem } from '@/services/currencies/search';

import { LOWEST_ROW, PickerRow } from './PickerRow';

/** How far below the window's top the list is drawn once it has been scrolled. */
const WINDOWS_AHEAD = 3;

interface PickerListProps {
  items: readonly PickerItem[];
  currentCode: string;
  onChoose: (code: string) => void;
}

/**
 * Draws one screenful, and more as it is scrolled. A FlatList would have to be built anew for each
 * search, since on the web it does not learn that a row has moved.
 */
export function PickerList({ items, currentCode, onChoose }: PickerListProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const keyboardHeight = useKeyboardHeight();
  const screenful = Math.ceil(useTabArea().height / LOWEST_ROW);
  const [scrolled, setScrolled] = useState({ items, count: 0 });
  const count = Math.max(screenful, scrolled.items === items ? scrolled.count : 0);

  // A search shows its best match, however far the list was scrolled.
  useEffect(() => {
    if (offset.current > 0) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [items]);

  function drawAhead({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    offset.current = contentOffset.y;
    const isNearEnd =
      contentSize.height - contentOffset.y < WINDOWS_AHEAD * layoutMeasurement.height;
    if (isNearEnd && count < items.length) setScrolled({ items, count: count + screenful });
  }

  return (
    <ScrollView
      ref={scroller}
      testID="picker-list"
      onScroll={({ nativeEvent }) => drawAhead(nativeEvent)}
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumnStyle()}
    >
      {/* Keyed by place, so that a search refills the rows that are there and builds no new ones. */}
      {items
        .slice(0, count)
        .map((item, place) =>
          typeof item === 'string' ? (
            <SectionTitle key={place} title={item} />
          ) : (
            <PickerRow
              key={place}
              currency={item}
              isCurrent={item.code === currentCode}
              onChoose={onChoose}
            />
          )
        )}
      {items.length === 0 && (
        <EmptyNote
          title="No matching currency"
          advice="Try a country, a code such as EUR, or part of a name."
        />
      )}
      <View testID="keyboard-room" style={{ height: keyboardHeight }} />
    </ScrollView>
  );
}
