export const THEME_IDS = [
  'high_contrast',
  'black_white',
  'blue_yellow',
  'pure_black_white',
  'amber',
  'light',
  'classic_ios',
  'ocean_blue',
] as const;
export const HIGHLIGHT_LEVELS = ['low', 'medium', 'high'] as const;
export const HAPTIC_LEVELS = ['off', 'gentle', 'normal', 'strong'] as const;
export const LONG_PRESS_SPEEDS = ['quick', 'normal', 'slow', 'very_slow'] as const;
export const SOUND_KINDS = ['click', 'voice'] as const;
export const REPEAT_GUARDS_MS = [0, 300, 600, 1000] as const;
export const ACCESS_PROFILES = ['low_sensory', 'high_visibility', 'focus', 'custom'] as const;

export type ThemeId = (typeof THEME_IDS)[number];
export type HighlightLevel = (typeof HIGHLIGHT_LEVELS)[number];
export type HapticLevel = (typeof HAPTIC_LEVELS)[number];
export type LongPressSpeed = (typeof LONG_PRESS_SPEEDS)[number];
export type SoundKind = (typeof SOUND_KINDS)[number];
export type RepeatGuardMs = (typeof REPEAT_GUARDS_MS)[number];
export type AccessProfile = (typeof ACCESS_PROFILES)[number];

export interface Settings {
  readonly themeId: ThemeId;
  readonly fontScale: number;
  readonly highlightIntensity: HighlightLevel;
  readonly haptics: HapticLevel;
  readonly soundsOn: boolean;
  readonly soundKind: SoundKind;
  readonly reduceMotion: boolean;
  readonly feedbackMs: number;
  readonly confirmClear: boolean;
  readonly confirmSwap: boolean;
  readonly longPress: LongPressSpeed;
  readonly repeatGuardMs: RepeatGuardMs;
  readonly twoDecimals: boolean;
  readonly simplifiedUi: boolean;
  readonly activeProfile: AccessProfile | 'default';
}

export type SettingName = Exclude<keyof Settings, 'activeProfile'>;
