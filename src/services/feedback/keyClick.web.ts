// Not through expo-audio, which drops the promise of `play()`: a click that the browser refuses or
// cuts short would be an unhandled rejection.
import { Asset } from 'expo-asset';

import { logFailure } from '@/services/log';

import clickAsset from '../../../assets/key-click.wav';

let click: HTMLAudioElement | null = null;

export function loadKeyClick(): () => void {
  click = new Audio(Asset.fromModule(clickAsset).uri);
  return () => {
    click = null;
  };
}

export function playKeyClick(): void {
  if (!click) return;
  click.currentTime = 0;
  click.play().catch(logFailure);
}
