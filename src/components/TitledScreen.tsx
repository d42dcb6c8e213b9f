import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '@/hooks/useMessage';
import { useScreenFocus } from '@/hooks/useScreenFocus';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { innerSize, SMALLEST_TARGET } from '@/services/layout';
import { space, stroke, typeSize, useLook } from '@/theme';
import type { Size } from '@/types/geometry';

import { ActionButton } from './ActionButton';
import { HEADER_BUTTON_SIZE, HeaderButton, type HeaderButtonProps } from './HeaderButton';
import { Note } from './Note';
import { WrappedWords } from './WrappedWords';

interface TitledScreenProps {
  title: string;
  onBack?: () => void;
  button?: HeaderButtonProps;
  children?: ReactNode;
}

/** A toast takes the title's place, which holds no control and no number. */
function HeaderToast({ room, left }: { room: Size; left: number }): ReactElement | null {
  const toast = useToast();
  const { theme } = useLook();
  if (!toast) return null;
  return (
    <View style={[styles.toast, room, { left, backgroundColor: theme.background }]}>
      <Note {...toast} {...room} align="center" />
    </View>
  );
}

export function TitledScreen({ title, onBack, button, children }: TitledScreenProps): ReactElement {
  const { safe, area, hasSideTabs } = useWindowLayout();
  const { theme, flowingScale } = useLook();
  const titleProps = useScreenFocus();
  // Without a way back this is a tab, whose content scrolls up to the tab bar.
  const { x, y, width } = onBack ? safe : area;
  const rule = !onBack &&
    !hasSideTabs && { borderBottomWidth: stroke.thin, borderColor: theme.edge };
  const inner = innerSize({ width, height: styles.header.height }, styles.header);
  const backWidth = onBack ? BACK_WIDTH : 0;
  const room = { ...inner, width: inner.width - backWidth - (button ? BUTTON_WIDTH : 0) };

  return (
    <View style={[styles.screen, rule, { marginTop: y, marginLeft: x, width }]}>
      <View style={styles.header}>
        {onBack && (
          <ActionButton
            testID="nav-back"
            label="Back"
            text={null}
            icon={ChevronLeft}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <WrappedWords
          {...titleProps}
          role="heading"
          aria-level={1}
          weight="heavy"
          words={title}
          room={{ ...room, fontSize: typeSize.heading * flowingScale }}
          style={[styles.title, { maxWidth: room.width }]}
        />
        {button && <HeaderButton {...button} style={styles.button} />}
        {onBack && !button && <View style={styles.counterweight} />}
        <HeaderToast room={room} left={styles.header.paddingHorizontal + backWidth} />
      </View>
      {children}
    </View>
  );
}

const BACK_WIDTH = SMALLEST_TARGET + space.small;
const BUTTON_WIDTH = HEADER_BUTTON_SIZE.width + space.small;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // One height at every text size, so that changing the size moves nothing under the finger.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SMALLEST_TARGET + 2 * space.small,
    paddingHorizontal: space.medium,
  },
  back: { marginRight: BACK_WIDTH - SMALLEST_TARGET },
  button: { marginLeft: BUTTON_WIDTH - HEADER_BUTTON_SIZE.width },
  title: { flexGrow: 1, flexShrink: 0, textAlign: 'center' },
  // Centres the title, and gives way when the title needs the room.
  counterweight: { width: BACK_WIDTH, flexShrink: 1 },
  toast: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
