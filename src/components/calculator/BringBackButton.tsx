import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { WrappedWords } from '@/components/WrappedWords';
import { innerSize } from '@/services/layout';
import { inWords, localise } from '@/services/numbers';
import { GLYPH_SIZE, space, stroke, typeSize, useLook } from '@/theme';

interface BringBackButtonProps {
  /** What it will give, locale-free: `25 lines, total 102.11`. */
  offer: string;
  onPress: () => void;
  width: number;
  height: number;
  baseSize?: number;
  style?: StyleProp<ViewStyle>;
}

const TITLE = 'Bring back';
const LEAST_WIDTH_WITH_ICON = 340;

export function BringBackButton(props: BringBackButtonProps): ReactElement {
  const { offer, onPress, width, height, baseSize = typeSize.body, style } = props;
  const { theme, numberFormat, fittedScale } = useLook();
  const hasIcon = width >= LEAST_WIDTH_WITH_ICON;
  const inner = innerSize({ width, height }, styles.button);
  const room = {
    width: inner.width - (hasIcon ? GLYPH_SIZE + styles.button.gap : 0),
    height: inner.height,
    fontSize: baseSize * fittedScale,
  };

  return (
    <Card
      ignoresDoubleTap
      testID="sum-restore"
      label={`${TITLE} ${inWords(offer, numberFormat)}`}
      onPress={onPress}
      style={[styles.button, { width, height }, style]}
    >
      {hasIcon && <Glyph icon={Undo} color={theme.foreground} />}
      <WrappedWords
        words={`${TITLE}\n${localise(offer, numberFormat)}`}
        room={room}
        weight="heavy"
        style={styles.words}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: space.small,
    paddingHorizontal: space.small,
    paddingVertical: 0,
    borderWidth: stroke.thin,
  },
  words: { flex: 1 },
});
