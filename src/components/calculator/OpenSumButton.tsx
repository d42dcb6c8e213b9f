import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ButtonLabel, fitButtons } from '@/components/ButtonLabel';
import { Touchable } from '@/components/Touchable';
import type { CalculatorLayout } from '@/services/layout';
import { faceOf, paint, radius, useLook } from '@/theme';

interface OpenSumButtonProps {
  layout: CalculatorLayout;
  children: ReactNode;
}

const WORD = 'List';
const LABEL = `${WORD} of the sum's lines`;
// VoiceOver cannot reach what is inside a button, so there the tag stands in for the button.
const IS_TAG_THE_BUTTON = Platform.OS === 'ios';
// Nor can all browsers' screen readers. Without a label, they name it by its tag, number and sum.
const BUTTON_LABEL = Platform.OS === 'web' ? undefined : LABEL;

/** The sum and the number are the button, and a tag in their corner says so. */
export function OpenSumButton({ layout, children }: OpenSumButtonProps): ReactElement {
  const { field, display } = layout;
  const navigation = useNavigation();
  const { theme, fittedScale } = useLook();
  const face = faceOf(theme, 'plain');
  const fit = fitButtons([WORD], display.listTag, display.base.words * fittedScale);
  const open = (): void => navigation.navigate('Sum');
  const asButton = { accessible: true, role: 'button', 'aria-label': LABEL } as const;

  // It reaches out to the display's outline, at the top and the sides.
  const side = field.borderWidth + field.paddingHorizontal;
  const top = field.borderWidth + field.paddingVertical;
  const reach = {
    marginHorizontal: -side,
    paddingHorizontal: side,
    marginTop: -top,
    paddingTop: top,
  };

  return (
    <Touchable
      testID="open-sum"
      label={BUTTON_LABEL}
      accessible={!IS_TAG_THE_BUTTON}
      onPress={open}
      style={[styles.button, reach, { borderRadius: field.borderRadius }]}
    >
      <View
        {...(IS_TAG_THE_BUTTON && { ...asButton, onAccessibilityTap: open })}
        style={[styles.tag, paint(face), fit.size, { top, left: top }]}
      >
        <ButtonLabel icon={List} word={WORD} color={face.ink} fit={fit} />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  tag: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
