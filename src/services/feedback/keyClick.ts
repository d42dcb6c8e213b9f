import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { logFailure } from '@/services/log';

import clickAsset from '../../../assets/key-click.wav';
import { mixWithOtherAudio } from './audioMode';

let click: Promise<AudioPlayer> | null = null;

/** Loads the click, and returns the function that unloads it. */
export function loadKeyClick(): () => void {
  // Or iOS would close the audio session after each click, and open it again for the next.
  const loading = mixWithOtherAudio().then(() =>
    createAudioPlayer(clickAsset, { keepAudioSessionActive: true })
  );
  loading.catch(logFailure);
  click = loading;
  return () => {
    click = null;
    loading.then((player) => player.release()).catch(logFailure);
  };
}

export function playKeyClick(): void {
  click
    ?.then(async (player) => {
      await player.seekTo(0);
      player.play();
    })
    .catch(logFailure);
}
