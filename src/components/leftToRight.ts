import type { ViewStyle } from 'react-native';

/**
 * For the root of each window. A right-to-left Android phone mirrors rows at its first launch,
 * before `supportsRTL: false` takes hold. Not in a StyleSheet, where the web would refuse it.
 */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };
