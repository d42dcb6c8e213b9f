import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { logFailure } from '@/services/log';

import clickAsset from '../../../assets/key-click.wav';

let click: Promise<AudioPlayer> | null = null;

async function load(): Promise<AudioPlayer> {
  // Without this mode Android would pause music for each click. The same call would also switch
  // to the speaker and end call mode, so app.json blocks the permission that those two need.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  // Or iOS would close the audio session after each click, and cut off a voice that is speaking.
  return createAudioPlayer(clickAsset, { keepAudioSessionActive: true });
}

/** Loads the click, and returns the function that unloads it. */
export function loadKeyClick(): () => void {
  const loading = load();
  loading.catch(logFailure);
  click = loading;
  return () => {
    click = null;
    loading.then((player) => player.remove()).catch(logFailure);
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
