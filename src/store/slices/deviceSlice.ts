import type { StateCreator } from 'zustand';

export interface DeviceSlice {
  systemReducesMotion: boolean;
  setSystemReducesMotion: (isOn: boolean) => void;
}

export const deviceSlice: StateCreator<DeviceSlice> = (set) => ({
  systemReducesMotion: false,
  setSystemReducesMotion: (systemReducesMotion) => set({ systemReducesMotion }),
});
