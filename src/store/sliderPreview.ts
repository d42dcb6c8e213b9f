import { create } from 'zustand';

import { useStore } from '.';

export type RangeName = 'fontScale' | 'feedbackMs';

const usePreview = create<Partial<Record<RangeName, number>>>(() => ({}));

/** Shows a value while its slider is dragged, without saving it. No value ends the preview. */
export function previewSetting(name: RangeName, value?: number): void {
  usePreview.setState({ [name]: value });
}

export function usePreviewedSetting(name: RangeName): number {
  const saved = useStore(({ settings }) => settings[name]);
  return usePreview((preview) => preview[name]) ?? saved;
}
