import { setAudioModeAsync } from 'expo-audio';

/**
 * Sounds mix with music and obey the silent switch. On Android the same call would also switch to
 * the speaker and end call mode, so app.json blocks the permission that those two need.
 */
export function mixWithOtherAudio(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
}
