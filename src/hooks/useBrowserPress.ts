import type { ViewProps } from 'react-native';

export interface BrowserPress {
  readonly isButton: boolean;
  readonly pressByFinger: () => void;
  readonly pressByKey: () => void;
}

/** A phone's Pressable forgives a slow or drifting finger by itself. The web has a twin of this. */
export function useBrowserPress(_press: BrowserPress): ViewProps {
  return {};
}
