import { z } from 'zod/v3';

import {
  DEFAULT_PREFERENCES,
  DEFAULT_SETTINGS as DEFAULTS,
  FEEDBACK_MS_RANGE,
  FONT_SCALE_RANGE,
  type Preferences,
  type SettingRange,
} from '@/services/settings';
import {
  ACCESS_PROFILES,
  HAPTIC_LEVELS,
  HIGHLIGHT_LEVELS,
  LONG_PRESS_SPEEDS,
  REPEAT_GUARDS_MS,
  SOUND_KINDS,
  THEME_IDS,
  type RepeatGuardMs,
} from '@/types/settings';

import type { StoredItem } from './storedItem';

const within = ({ min, max }: SettingRange): z.ZodNumber => z.number().min(min).max(max);

const settingsSchema = z.object({
  themeId: z.enum(THEME_IDS).catch(DEFAULTS.themeId),
  fontScale: within(FONT_SCALE_RANGE).catch(DEFAULTS.fontScale),
  highlightIntensity: z.enum(HIGHLIGHT_LEVELS).catch(DEFAULTS.highlightIntensity),
  haptics: z.enum(HAPTIC_LEVELS).catch(DEFAULTS.haptics),
  soundsOn: z.boolean().catch(DEFAULTS.soundsOn),
  soundKind: z.enum(SOUND_KINDS).catch(DEFAULTS.soundKind),
  reduceMotion: z.boolean().catch(DEFAULTS.reduceMotion),
  feedbackMs: within(FEEDBACK_MS_RANGE).catch(DEFAULTS.feedbackMs),
  confirmClear: z.boolean().catch(DEFAULTS.confirmClear),
  confirmSwap: z.boolean().catch(DEFAULTS.confirmSwap),
  longPress: z.enum(LONG_PRESS_SPEEDS).catch(DEFAULTS.longPress),
  repeatGuardMs: z
    .custom<RepeatGuardMs>((ms) => REPEAT_GUARDS_MS.includes(ms))
    .catch(DEFAULTS.repeatGuardMs),
  twoDecimals: z.boolean().catch(DEFAULTS.twoDecimals),
  simplifiedUi: z.boolean().catch(DEFAULTS.simplifiedUi),
  activeProfile: z.enum([...ACCESS_PROFILES, 'default']).catch(DEFAULTS.activeProfile),
});

const schema = z
  .object({
    settings: settingsSchema.optional().catch(undefined),
    customSettings: settingsSchema.optional().catch(undefined),
  })
  // Each stands in for the other, so that losing one does not lose the theme and text size.
  .transform(({ settings, customSettings }) => ({
    settings: settings ?? customSettings ?? DEFAULTS,
    customSettings: customSettings ?? settings ?? DEFAULTS,
  }))
  .catch(DEFAULT_PREFERENCES);

export const storedSettings: StoredItem<Preferences> = {
  key: 'settings',
  version: 1,
  decode: (data) => schema.parse(data),
  encode: (preferences) => preferences,
};
