import type { AccessProfile, LongPressSpeed, Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  themeId: 'high_contrast',
  fontScale: 1,
  highlightIntensity: 'medium',
  haptics: 'normal',
  soundsOn: false,
  soundKind: 'click',
  reduceMotion: false,
  feedbackMs: 300,
  confirmClear: false,
  confirmSwap: false,
  longPress: 'normal',
  repeatGuardMs: 0,
  twoDecimals: false,
  simplifiedUi: false,
  activeProfile: 'default',
};

export interface SettingRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

export const FONT_SCALE_RANGE: SettingRange = { min: 0.5, max: 1.5, step: 0.1 };
export const FEEDBACK_MS_RANGE: SettingRange = { min: 100, max: 1000, step: 50 };

export const LONG_PRESS_MS: Record<LongPressSpeed, number> = {
  quick: 300,
  normal: 500,
  slow: 800,
  very_slow: 1200,
};

export interface Preferences {
  /** Those in use. */
  readonly settings: Settings;
  /** The user's own: each setting as they last chose it themselves. No profile changes these. */
  readonly customSettings: Settings;
}

export const DEFAULT_PREFERENCES: Preferences = {
  settings: DEFAULT_SETTINGS,
  customSettings: DEFAULT_SETTINGS,
};

const PRESETS: Record<Exclude<AccessProfile, 'custom'>, Partial<Settings>> = {
  low_sensory: {
    haptics: 'gentle',
    soundsOn: false,
    reduceMotion: true,
    highlightIntensity: 'low',
    feedbackMs: 150,
  },
  high_visibility: {
    haptics: 'strong',
    highlightIntensity: 'high',
    feedbackMs: 600,
    longPress: 'slow',
  },
  focus: { simplifiedUi: true, confirmClear: true, confirmSwap: true, reduceMotion: true },
};

/** The settings that a profile sets; the others are the user's own. */
export function valuesOfProfile(profile: AccessProfile, custom: Settings): Partial<Settings> {
  return profile === 'custom' ? custom : PRESETS[profile];
}

/** The profile laid over the user's own settings, so that nothing of an earlier profile stays. */
export function settingsOfProfile(activeProfile: AccessProfile, custom: Settings): Settings {
  return { ...custom, ...valuesOfProfile(activeProfile, custom), activeProfile };
}
