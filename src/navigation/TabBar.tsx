import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Coins from 'lucide-react-native/icons/coins';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import { Touchable } from '@/components/Touchable';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { clamp, labelSize } from '@/services/layout';
import { radius, space, typeSize, useLook } from '@/theme';
import type { TabRoutes } from '@/types/routes';

const TAB_GLYPHS: Record<keyof TabRoutes, LucideIcon> = { Calculator, Converter: Coins, Settings };
const TAB_WORD_SIZE = { least: 14, most: 24 };
// VoiceOver has no trait for the tab role, and would not say that a tab can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { theme, fittedScale } = useLook();
  const { tabs, hasSideTabs } = useWindowLayout();
  const { x, y, width, height } = tabs;
  const labelWidth = hasSideTabs ? width : width / state.routes.length - space.small;
  const wantedSize = clamp(typeSize.caption * fittedScale, TAB_WORD_SIZE.least, TAB_WORD_SIZE.most);
  const size = Math.min(...state.routes.map(({ name }) => labelSize(name, labelWidth, wantedSize)));
  // At the side they lie over the screens, which each keep that margin free.
  const place = hasSideTabs
    ? [styles.side, { left: x, top: y }]
    : [styles.foot, { marginLeft: x, marginBottom: insets.bottom }];

  return (
    <View role="tablist" style={[place, { width, height }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const ink = isSelected ? theme.foreground : theme.muted;
        return (
          <Touchable
            key={key}
            testID={`tab-${name.toLowerCase()}`}
            role={TAB_ROLE}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: theme.accent }]}>
              <Glyph
                icon={TAB_GLYPHS[name as keyof TabRoutes]}
                color={isSelected ? theme.accentText : ink}
              />
            </View>
            <FittedWords size={size} weight={isSelected ? 'heavy' : 'plain'} color={ink}>
              {name}
            </FittedWords>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row' },
  side: { position: 'absolute' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.large },
  pill: { paddingHorizontal: space.medium, paddingVertical: 2, borderRadius: radius.large },
});
