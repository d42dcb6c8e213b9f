import type { StateCreator } from 'zustand';

export interface FeedbackSlice {
  isScreenReaderOn: boolean;
  /** Whether the device has a voice that works offline; null until one has been looked for. */
  hasVoice: boolean | null;
}

export const feedbackSlice: StateCreator<FeedbackSlice> = () => ({
  isScreenReaderOn: false,
  hasVoice: null,
});
