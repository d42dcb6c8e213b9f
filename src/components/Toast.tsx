import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabArea } from '@/hooks/useTabArea';
import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { isWide, SMALLEST_TARGET } from '@/services/layout';
import { useStore } from '@/store';
import { radius, space, stroke, typeSize, useLook } from '@/theme';

import { Glyph } from './Glyph';
import { ScaledText } from './ScaledText';

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 100;
/** Beside a keypad, the toast keeps to the display's side. */
const SIDE_BY_SIDE_SHARE = 0.38;

/** A short message, spoken and shown at the top, where there are no keys. It takes no touches. */
export function Toast(): ReactElement | null {
  const toast = useStore((state) => state.toast);
  const { theme, fittedScale } = useLook();
  const area = useTabArea();

  useEffect(() => {
    if (!toast) return undefined;
    announce(announcements.toast(toast.message));
    const { hideToast } = useStore.getState();
    const timer = setTimeout(hideToast, SHORTEST_MS + toast.message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const place = {
    top: area.y + space.tiny,
    left: area.x + space.tiny,
    width: (isWide(area) ? area.width * SIDE_BY_SIDE_SHARE : area.width) - space.small,
  };
  return (
    <View
      testID="toast"
      style={[
        styles.toast,
        place,
        { backgroundColor: theme.foreground, borderColor: theme.background },
      ]}
    >
      <Glyph icon={Info} color={theme.background} />
      <ScaledText
        size={(typeSize.caption + 2) * fittedScale}
        weight="heavy"
        color={theme.background}
        style={styles.message}
      >
        {toast.message}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: SMALLEST_TARGET + space.tiny,
    paddingHorizontal: space.medium,
    borderRadius: radius.large,
    borderWidth: stroke.thin,
  },
  message: { flex: 1 },
});
