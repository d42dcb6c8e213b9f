import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { Touchable } from '@/components/Touchable';
import { LIST_CORNER, type FieldInset } from '@/services/layout';
import { faceOf, paint, radius, useLook } from '@/theme';

import { DISPLAY_ID } from './Display';

interface OpenSumButtonProps {
  inset: FieldInset;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const LABEL = 'Check the sum as a list';
const BADGE_SIDE = LIST_CORNER - 2;
// VoiceOver cannot reach what is inside a button, so there the icon stands in for the button.
const IS_ICON_THE_BUTTON = Platform.OS === 'ios';

/** The whole display is the button, and a small key in its corner shows that it is one. */
export function OpenSumButton({ inset, style, children }: OpenSumButtonProps): ReactElement {
  const navigation = useNavigation();
  const face = faceOf(useLook().theme, 'plain');
  const open = (): void => navigation.navigate('Sum');
  const corner = { top: inset.paddingVertical + 2, left: inset.paddingVertical + 2 };
  const asButton = { accessible: true, role: 'button', 'aria-label': LABEL } as const;

  return (
    <Touchable
      testID="open-sum"
      label={LABEL}
      accessible={!IS_ICON_THE_BUTTON}
      // Nor do all browsers' screen readers look inside one.
      {...{ 'aria-describedby': DISPLAY_ID }}
      onPress={open}
      style={style}
    >
      {children}
      <View
        {...(IS_ICON_THE_BUTTON && { ...asButton, onAccessibilityTap: open })}
        style={[styles.icon, paint(face), corner]}
      >
        <Glyph icon={List} color={face.ink} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    width: BADGE_SIDE,
    height: BADGE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
