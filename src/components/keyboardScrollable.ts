import type { ViewProps } from 'react-native';

/** For a scroll view that holds no control, which a keyboard could not otherwise reach. */
export function keyboardScrollable(label: string): ViewProps {
  return { role: 'region', 'aria-label': label, tabIndex: 0 };
}
