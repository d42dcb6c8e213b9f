import type { ReactElement, RefObject } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type View } from 'react-native';

import type { QuestionAnswer } from '@/store/slices/noticesSlice';
import { space } from '@/theme';

import { ActionButton } from './ActionButton';

interface DialogButtonsProps {
  answers: readonly QuestionAnswer[];
  cancelRef: RefObject<View | null>;
  /** With no answer, it is cancelled. */
  onClose: (answer?: QuestionAnswer) => void;
}

const MOST_OF_WINDOW = 0.7;
const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

/** In a browser, the arrows go round the buttons. Android does the like by itself. */
function onKeyDown(event: KeyboardEvent): void {
  const step = ARROW_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const buttons = [...(event.currentTarget as HTMLElement).querySelectorAll('button')];
  const focused = buttons.findIndex((button) => button === event.target);
  buttons.at((focused + step) % buttons.length)?.focus();
}

/** Cancel beside a single answer, or last in a list of several. */
export function DialogButtons({ answers, cancelRef, onClose }: DialogButtonsProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isList = answers.length > 1;
  const style = isList ? (width > height ? styles.half : styles.whole) : [styles.half, styles.tall];

  const cancel = (
    <ActionButton
      ref={cancelRef}
      testID="dialog-cancel"
      label="Cancel"
      onPress={() => onClose()}
      style={style}
    />
  );
  return (
    <ScrollView
      {...{ onKeyDown }}
      alwaysBounceVertical={false}
      // The dialog's words give way first. The buttons scroll only at a phone's largest text.
      style={{ flexShrink: 0, maxHeight: height * MOST_OF_WINDOW }}
      contentContainerStyle={styles.buttons}
    >
      {!isList && cancel}
      {answers.map((answer, index) => (
        <ActionButton
          key={answer.testID}
          testID={answer.testID}
          label={answer.label}
          kind={index === 0 ? 'primary' : 'plain'}
          onPress={() => onClose(answer)}
          style={style}
        />
      ))}
      {isList && cancel}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps a pressed button's outline inside the scroll view.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium, padding: space.small },
  whole: { width: '100%' },
  half: { flexGrow: 1, minWidth: '45%' },
  tall: { minHeight: 72 },
});
