import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStore } from '@/store';

/** Follows the system's Reduce Motion setting, which Reanimated reads only at start-up. */
export function useSystemMotion(): void {
  useEffect(() => {
    const { setSystemReducesMotion } = useStore.getState();
    void AccessibilityInfo.isReduceMotionEnabled().then(setSystemReducesMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setSystemReducesMotion
    );
    return () => subscription.remove();
  }, []);
}
