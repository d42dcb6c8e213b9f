import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { FixedBox } from '@/components/FixedBox';
import { FollowingScroller } from '@/components/FollowingScroller';
import { useStoreAfterDisplay } from '@/hooks/useStoreAfterDisplay';
import { calcStateOf, isTyping } from '@/services/calculator';
import { SMALLEST_DISPLAY_SIZE } from '@/services/layout';
import { useStore } from '@/store';

interface DisplayProps {
  width: number;
  baseSize: number;
}

const DisplayedNumber = memo(function DisplayedNumber(props: DisplayProps): ReactElement {
  const { display, rounded } = useStore(({ calculation }) => calcStateOf(calculation));
  return (
    <FittedNumber
      {...props}
      text={display}
      rounded={rounded}
      testID="calc-display"
      markTestID="calc-rounded"
    />
  );
});

/** Where a number cannot all fit, shows the digit just typed, or an answer's leading digits. */
export function Display(props: DisplayProps): ReactElement {
  // A larger size is chosen only where every number fits.
  const mayScroll = props.baseSize === SMALLEST_DISPLAY_SIZE;
  const follows = useStoreAfterDisplay(({ calculation }) =>
    mayScroll && !isTyping(calculation) ? 'start' : 'end'
  );
  return (
    <FixedBox style={styles.box}>
      <FollowingScroller label="Display" follows={follows} contentContainerStyle={styles.content}>
        <DisplayedNumber {...props} />
      </FollowingScroller>
    </FixedBox>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
