import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticLevel } from '@/types/settings';

const IMPACTS = {
  gentle: ImpactFeedbackStyle.Light,
  normal: ImpactFeedbackStyle.Medium,
  strong: ImpactFeedbackStyle.Heavy,
};

export async function giveHaptic(level: HapticLevel, isRefused: boolean): Promise<void> {
  if (level === 'off') return;
  try {
    await impactAsync(IMPACTS[isRefused ? 'gentle' : level]);
  } catch {
    // The key has already counted, and a device without a motor is no fault of the user's.
  }
}
