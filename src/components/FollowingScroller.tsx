import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface FollowingScrollerProps extends ScrollViewProps {
  label: string;
  follows?: 'start' | 'end';
}

/** Keeps one end of its content in view as it changes. A keyboard can reach it and scroll. */
export function FollowingScroller({
  label,
  follows = 'end',
  ...props
}: FollowingScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const follow = useCallback(() => {
    if (follows === 'end') scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ x: 0, y: 0, animated: false });
  }, [follows]);
  useEffect(follow, [follow]);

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
      onContentSizeChange={follow}
    />
  );
}
