import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_PADDING, SMALLEST_TARGET } from '@/services/layout';
import { space, stroke, useLook } from '@/theme';

import { ActionButton } from './ActionButton';
import { ScaledText } from './ScaledText';

interface TitledScreenProps {
  title: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function TitledScreen({ title, onBack, children }: TitledScreenProps): ReactElement {
  const { safe, area, hasSideTabs } = useWindowLayout();
  const { theme } = useLook();
  // Without a way back this is a tab, whose content scrolls up to the tab bar.
  const { x, y, width } = onBack ? safe : area;
  const rule = !onBack &&
    !hasSideTabs && { borderBottomWidth: stroke.thin, borderColor: theme.edge };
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
          />
        )}
        <ScaledText
          role="heading"
          aria-level={1}
          size="heading"
          weight="heavy"
          style={[
            styles.title,
            {
              maxWidth:
                width - 2 * HEADER_PADDING.paddingHorizontal - (onBack ? SMALLEST_TARGET : 0),
            },
          ]}
        >
          {title}
        </ScaledText>
        {onBack && <View style={styles.counterweight} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SMALLEST_TARGET + 2 * HEADER_PADDING.paddingVertical,
    ...HEADER_PADDING,
  },
  title: { flexGrow: 1, flexShrink: 0, paddingHorizontal: space.small, textAlign: 'center' },
  // Centres the title, and gives way when the title needs the room.
  counterweight: { width: SMALLEST_TARGET, flexShrink: 1 },
});
