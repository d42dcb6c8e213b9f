import { useEffect } from 'react';

import { loadKeyClick } from '@/services/feedback';
import { useStore } from '@/store';

/** Keeps the key click loaded while sounds are on, and only then. */
export function useKeyClick(): void {
  const soundsOn = useStore(({ settings }) => settings.soundsOn);
  useEffect(() => (soundsOn ? loadKeyClick() : undefined), [soundsOn]);
}
