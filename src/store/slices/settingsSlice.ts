import type { StateCreator } from 'zustand';

import { DEFAULT_PREFERENCES, valuesOfProfile, type Preferences } from '@/services/settings';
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
    if (get().settings[name] === value) return;
    const settings: Settings = { ...get().settings, [name]: value, activeProfile: 'custom' };
    set({ settings, customSettings: settings });
  },

  // Over the user's own settings, so that nothing of the last profile stays behind.
  applyProfile: (activeProfile) =>
    set(({ customSettings: own }) => ({
      settings: { ...own, ...valuesOfProfile(activeProfile, own), activeProfile },
    })),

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
