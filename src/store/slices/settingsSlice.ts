import type { StateCreator } from 'zustand';

import { DEFAULT_SETTINGS, valuesOfProfile, type Preferences } from '@/services/settings';
import type { AccessProfile, SettingName, Settings } from '@/types/settings';

export interface SettingsSlice extends Preferences {
  changeSetting: <Name extends SettingName>(name: Name, value: Settings[Name]) => void;
  applyProfile: (profile: AccessProfile) => void;
}

export const settingsSlice: StateCreator<SettingsSlice> = (set, get) => ({
  settings: DEFAULT_SETTINGS,
  customSettings: DEFAULT_SETTINGS,

  changeSetting: (name, value) => {
    if (get().settings[name] === value) return;
    const settings: Settings = { ...get().settings, [name]: value, activeProfile: 'custom' };
    set({ settings, customSettings: settings });
  },

  applyProfile: (activeProfile) =>
    set(({ settings, customSettings }) => ({
      settings: { ...settings, ...valuesOfProfile(activeProfile, customSettings), activeProfile },
    })),
});
