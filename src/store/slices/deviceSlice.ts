import type { StateCreator } from 'zustand';

export interface DeviceSlice {
  systemReducesMotion: boolean;
  isOffline: boolean;
  setOffline: (isOffline: boolean) => void;
  setSystemReducesMotion: (isOn: boolean) => void;
}

export const deviceSlice: StateCreator<DeviceSlice> = (set) => ({
  systemReducesMotion: false,
  isOffline: false,
  setOffline: (isOffline) => set({ isOffline }),
  setSystemReducesMotion: (systemReducesMotion) => set({ systemReducesMotion }),
});
