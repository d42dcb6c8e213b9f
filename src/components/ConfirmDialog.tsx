import { useEffect, useRef, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHands } from '@/hooks/useHands';
import { announcements } from '@/services/announcements';
import { announce, expectScreenChange, moveFocusTo } from '@/services/feedback';
import { useStore } from '@/store';
import type { Answer, Question } from '@/store/slices/noticesSlice';
import { radius, space, stroke, useLook } from '@/theme';

import { ActionButton } from './ActionButton';
import { LEFT_TO_RIGHT } from './leftToRight';
import { ScaledText } from './ScaledText';

/** The app's one dialog. It stands at the foot of the screen, well away from the C key. */
export function ConfirmDialog(): ReactElement | null {
  const question = useStore((state) => state.question);
  return question && <OpenDialog question={question} />;
}

function close(answer?: Answer): void {
  expectScreenChange();
  useStore.getState().closeQuestion(answer);
}

function OpenDialog({ question }: { question: Question }): ReactElement {
  const { title, detail, answers } = question;
  const { focusReturn } = useHands();
  const { theme } = useLook();
  const insets = useSafeAreaInsets();
  const cancelButton = useRef<View>(null);

  useEffect(() => {
    const opener = focusReturn.lastPressed();
    // After the dialog has left the screen, which until then keeps the focus to itself.
    return () => void setTimeout(() => moveFocusTo(opener?.current), 0);
  }, [focusReturn]);

  function introduce(): void {
    moveFocusTo(cancelButton.current);
    announce(announcements.question(title));
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={introduce}
      onRequestClose={() => close()}
    >
      <View
        style={[
          styles.scrim,
          LEFT_TO_RIGHT,
          { backgroundColor: theme.scrim, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View
          testID="dialog"
          // A flattened view is not its buttons' parent, and would never get the escape gesture.
          collapsable={false}
          onAccessibilityEscape={() => close()}
          style={[styles.card, { backgroundColor: theme.background, borderColor: theme.accent }]}
        >
          <ScrollView contentContainerStyle={styles.words}>
            <ScaledText role="heading" size="heading" weight="heavy" style={styles.centred}>
              {title}
            </ScaledText>
            {detail && (
              <ScaledText size="caption" style={styles.centred}>
                {detail}
              </ScaledText>
            )}
          </ScrollView>
          <View style={styles.buttons}>
            <ActionButton
              ref={cancelButton}
              testID="dialog-cancel"
              label="Cancel"
              onPress={() => close()}
              style={styles.button}
            />
            {answers.map((answer, index) => (
              <ActionButton
                key={answer.testID}
                testID={answer.testID}
                label={answer.label}
                kind={index === 0 ? 'primary' : 'plain'}
                onPress={() => close(answer)}
                style={styles.button}
              />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.tiny,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    marginVertical: space.tiny,
    padding: space.medium,
    borderRadius: radius.huge,
    borderWidth: stroke.medium,
  },
  words: { gap: space.small, paddingTop: space.medium, paddingBottom: space.huge },
  centred: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium },
  button: { flexGrow: 1, minWidth: '45%', minHeight: 72 },
});
