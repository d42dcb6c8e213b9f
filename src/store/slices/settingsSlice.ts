import type { StateCreator } from 'zustand';

import { DEFAULT_PREFERENCES, settingsOfProfile, type Preferences } from '@/services/settings';
import type { AccessProfile, SettingName, Settings } from '@/types/settings';

import type { NoticesSlice } from './noticesSlice';

export interface SettingsSlice extends Preferences {
  changeSetting: <Name extends SettingName>(name: Name, value: Settings[Name]) => void;
  applyProfile: (profile: AccessProfile) => void;
  askToResetSettings: () => void;
}

export const settingsSlice: StateCreator<SettingsSlice & NoticesSlice, [], [], SettingsSlice> = (
  set,
  get
) => ({
  ...DEFAULT_PREFERENCES,

  changeSetting: (name, value) => {
    const { settings, customSettings } = get();
    if (settings[name] === value) return;
    const change = { [name]: value, activeProfile: 'custom' } as const;
    set({ settings: { ...settings, ...change }, customSettings: { ...customSettings, ...change } });
  },

  applyProfile: (profile) => set({ settings: settingsOfProfile(profile, get().customSettings) }),

  askToResetSettings: () =>
    get().askToConfirm({
      title: 'Reset all settings?',
      detail: 'This includes the theme and text size. History and currencies are kept.',
      confirmLabel: 'Reset',
      onConfirm: () => {
        set(DEFAULT_PREFERENCES);
        get().showToast('Settings reset');
      },
    }),
});
