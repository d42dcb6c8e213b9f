import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';

import clickAsset from '../../../assets/key-click.wav';

// The only file that knows expo-av, which ends with Expo SDK 54.
let click: Promise<Audio.Sound> | null = null;

// A sound that fails must never get in the way of a key.
const staySilent = (): void => undefined;

async function load(): Promise<Audio.Sound> {
  await Audio.setAudioModeAsync({
    playsInSilentModeIOS: false,
    interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
    interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
    shouldDuckAndroid: true,
  });
  return (await Audio.Sound.createAsync(clickAsset)).sound;
}

/** Loads the click, and returns the function that unloads it. */
export function loadKeyClick(): () => void {
  const loading = load();
  loading.catch(staySilent);
  click = loading;
  return () => {
    click = null;
    loading.then((sound) => sound.unloadAsync()).catch(staySilent);
  };
}

export function playKeyClick(): void {
  click?.then((sound) => sound.replayAsync()).catch(staySilent);
}
