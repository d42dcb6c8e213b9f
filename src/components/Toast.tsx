import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { fitWords, placeToast, SMALLEST_TARGET } from '@/services/layout';
import { useStore } from '@/store';
import { radius, space, stroke, typeSize, useLook } from '@/theme';

import { FittedWords } from './FittedWords';
import { Touchable } from './Touchable';

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 100;

/** A short message, spoken and shown. A tap puts it away, and reaches nothing beneath it. */
export function Toast(): ReactElement | null {
  const toast = useStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    announce(announcements.toast(toast.message));
    const { hideToast } = useStore.getState();
    const timer = setTimeout(hideToast, SHORTEST_MS + toast.message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <ShownToast message={toast.message} />;
}

function ShownToast({ message }: { message: string }): ReactElement {
  const { theme, fittedScale } = useLook();
  const screen = useStore((state) => state.screen);
  const { x, y, width, height } = placeToast(useWindowLayout(), screen);
  // Side tabs can be so narrow that they have no width to spare.
  const air = width > height ? space.small : 1;
  const { fontSize } = fitWords(message, {
    width: width - 2 * (2 * air + stroke.thin),
    height: height - 2 * (space.tiny + stroke.thin),
    fontSize: typeSize.body * fittedScale,
  });
  const place = { left: x, top: y, width, height, paddingHorizontal: air };
  const face = { backgroundColor: theme.keyBg, borderColor: theme.foreground };

  return (
    <Touchable
      testID="toast"
      label={message}
      accessibilityHint="Puts this message away"
      onPress={() => useStore.getState().hideToast()}
      style={[styles.cover, place, { backgroundColor: theme.background }]}
    >
      <View style={[styles.card, face, { paddingHorizontal: air }]}>
        <FittedWords size={fontSize} weight="heavy" style={styles.message}>
          {message}
        </FittedWords>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', justifyContent: 'center' },
  card: {
    minHeight: SMALLEST_TARGET - space.small,
    justifyContent: 'center',
    borderRadius: radius.large,
    borderWidth: stroke.thin,
  },
  message: { textAlign: 'center' },
});
