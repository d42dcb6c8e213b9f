import type { StateCreator } from 'zustand';

export interface DeviceSlice {
  systemReducesMotion: boolean;
  isOffline: boolean;
  /** The name of the route in view. */
  screen: string;
  setOffline: (isOffline: boolean) => void;
  setScreen: (screen: string) => void;
  setSystemReducesMotion: (isOn: boolean) => void;
}

export const deviceSlice: StateCreator<DeviceSlice> = (set) => ({
  systemReducesMotion: false,
  isOffline: false,
  screen: 'Calculator',
  setOffline: (isOffline) => set({ isOffline }),
  setScreen: (screen) => set({ screen }),
  setSystemReducesMotion: (systemReducesMotion) => set({ systemReducesMotion }),
});
