import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber, numberRowStyle } from '@/components/FittedNumber';
import { FixedBox } from '@/components/FixedBox';
import { FollowingScroller } from '@/components/FollowingScroller';
import { useStoreAfterDisplay } from '@/hooks/useStoreAfterDisplay';
import { calcStateOf, isTyping } from '@/services/calculator';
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
  const follows = useStoreAfterDisplay(({ calculation }) =>
    isTyping(calculation) ? 'end' : 'start'
  );
  return (
    <FixedBox style={styles.box}>
      <FollowingScroller label="Display" follows={follows} contentContainerStyle={styles.content}>
        <View style={numberRowStyle}>
          <DisplayedNumber {...props} />
        </View>
      </FollowingScroller>
    </FixedBox>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
