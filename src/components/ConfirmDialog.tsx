import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announcements } from '@/services/announcements';
import { announce, expectScreenChange, moveFocusTo } from '@/services/feedback';
import { lastFocused, sendFocusTo } from '@/services/focus';
import { innerWidth } from '@/services/layout';
import { useStore } from '@/store';
import type { QuestionAnswer, Question } from '@/store/slices/noticesSlice';
import { radius, space, stroke, typeSize, useLook } from '@/theme';

import { DialogButtons } from './DialogButtons';
import { keyboardScrollable } from './keyboardScrollable';
import { LEFT_TO_RIGHT } from './leftToRight';
import { ModalWindow } from './ModalWindow';
import type { ScaledTextProps } from './ScaledText';
import { WrappedWords } from './WrappedWords';

const MARGIN = space.tiny;
const MAX_WIDTH = 560;
/** Any other detail is a sum. */
const SENTENCE = /[a-z]{2}/;

/** The app's one dialog. It stands at the foot of the screen, well away from the C key. */
export function ConfirmDialog(): ReactElement | null {
  const question = useStore((state) => state.question);
  return question && <OpenDialog question={question} />;
}

function close(answer?: QuestionAnswer): void {
  expectScreenChange();
  useStore.getState().closeQuestion(answer);
}

function Words({
  text,
  isHeavy,
  ...props
}: ScaledTextProps & { text: string; isHeavy: boolean }): ReactElement {
  const cardWidth = Math.min(innerWidth(useWindowDimensions().width, styles.scrim), MAX_WIDTH);
  const width = innerWidth(innerWidth(cardWidth, styles.card), styles.words);
  const fontSize = typeSize[isHeavy ? 'heading' : 'body'] * useLook().flowingScale;
  return (
    <WrappedWords
      {...props}
      words={text}
      room={{ width, fontSize }}
      weight={isHeavy ? 'heavy' : 'plain'}
      style={styles.centred}
    />
  );
}

function OpenDialog({ question }: { question: Question }): ReactElement {
  const { title, detail, answers } = question;
  const { theme } = useLook();
  const insets = useSafeAreaInsets();
  const cancelButton = useRef<View>(null);

  useEffect(() => {
    const opener = lastFocused();
    // As the question closes, so that its answer can still send the focus elsewhere.
    return useStore.subscribe((now, before) => {
      if (before.question && !now.question) sendFocusTo(opener);
    });
  }, []);

  function introduce(): void {
    moveFocusTo(cancelButton.current);
    announce(announcements.question(title));
  }

  return (
    <ModalWindow label={title} onShow={introduce} onRequestClose={() => close()}>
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
          <ScrollView
            {...keyboardScrollable('Question')}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.words}
          >
            <Words role="heading" text={title} isHeavy />
            {detail && (
              <Words testID="dialog-detail" text={detail} isHeavy={!SENTENCE.test(detail)} />
            )}
          </ScrollView>
          <DialogButtons answers={answers} cancelRef={cancelButton} onClose={close} />
        </View>
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: MARGIN,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    marginVertical: MARGIN,
    padding: space.tiny,
    borderRadius: radius.huge,
    borderWidth: stroke.medium,
  },
  words: { gap: space.tiny, paddingHorizontal: space.small, paddingVertical: space.medium },
  centred: { textAlign: 'center' },
});
