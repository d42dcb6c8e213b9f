import { View } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

/** Reaches keys through `FadingViewContext`, so that the keypad does not wait for Reanimated. */
export const FadingView = createCSSAnimatedComponent(View);
