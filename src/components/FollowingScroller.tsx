import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Keeps the end of its content in view as it grows. A keyboard can reach it and scroll back. */
export function FollowingScroller({
  label,
  ...props
}: ScrollViewProps & { label: string }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      {...props}
      ref={scroller}
      tabIndex={0}
      role="group"
      aria-label={label}
      // A desktop browser's bars would take room that the text has been fitted to.
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    />
  );
}
