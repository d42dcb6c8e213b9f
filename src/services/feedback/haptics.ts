import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logFailure } from '@/services/log';
import type { HapticLevel } from '@/types/settings';

const IMPACTS = {
  gentle: ImpactFeedbackStyle.Light,
  normal: ImpactFeedbackStyle.Medium,
  strong: ImpactFeedbackStyle.Heavy,
};

export function giveHaptic(level: HapticLevel, isRefused: boolean): void {
  if (level !== 'off') impactAsync(IMPACTS[isRefused ? 'gentle' : level]).catch(logFailure);
}
