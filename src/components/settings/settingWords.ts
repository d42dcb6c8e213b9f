import type {
  AccessProfile,
  HapticLevel,
  HighlightLevel,
  LongPressSpeed,
  SettingName,
  Settings,
  SoundKind,
} from '@/types/settings';
import { PALETTES } from '@/theme';

export const SETTING_TITLES: Record<SettingName, string> = {
  themeId: 'Theme',
  fontScale: 'Text size',
  highlightIntensity: 'Key highlight',
  simplifiedUi: 'Simplified interface',
  twoDecimals: 'Two decimals',
  haptics: 'Haptics',
  soundsOn: 'Button sounds',
  soundKind: 'Sound',
  reduceMotion: 'Reduce Motion',
  feedbackMs: 'Feedback duration',
  confirmClear: 'Confirm before clear',
  confirmSwap: 'Confirm before swap',
  longPress: 'Long press',
  repeatGuardMs: 'Ignore repeated taps',
};

export const PROFILE_TITLES: Record<AccessProfile | 'default', string> = {
  low_sensory: 'Low Sensory',
  high_visibility: 'High Visibility',
  focus: 'Focus',
  custom: 'Custom',
  default: 'Default',
};

const LEVEL_WORDS: Record<HighlightLevel | HapticLevel | LongPressSpeed | SoundKind, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  off: 'Off',
  gentle: 'Gentle',
  normal: 'Normal',
  strong: 'Strong',
  quick: 'Quick',
  slow: 'Slow',
  very_slow: 'Very Slow',
  click: 'Click',
  voice: 'Voice',
};

export function valueInWords(name: SettingName, value: Settings[SettingName]): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  if (typeof value === 'number') {
    if (name === 'fontScale') return `${Math.round(value * 100)}%`;
    return value === 0 ? 'Off' : `${value} ms`;
  }
  return name === 'themeId'
    ? PALETTES[value as Settings['themeId']].name
    : LEVEL_WORDS[value as keyof typeof LEVEL_WORDS];
}

/** One line for each setting that has a value here, in the order of the Settings screen. */
export function summarise(values: Partial<Settings>): string[] {
  return (Object.keys(SETTING_TITLES) as SettingName[]).flatMap((name) => {
    const value = values[name];
    return value === undefined ? [] : `${SETTING_TITLES[name]}: ${valueInWords(name, value)}`;
  });
}
