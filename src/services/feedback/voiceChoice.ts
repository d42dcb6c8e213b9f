import type { Voice, WebVoice } from 'expo-speech';
import { Platform } from 'react-native';

type ListedVoice = Voice & Partial<Pick<WebVoice, 'localService' | 'isDefault'>>;

// expo-speech leaves out Android's own flag, so only the names tell: Google's and Samsung's.
const ANDROID_ON_DEVICE = /-local$|-SMT/;
const APPLE_NOVELTY = /speech\.synthesis|eloquence/;

function isOnDevice({ identifier, localService }: ListedVoice): boolean {
  return localService ?? (Platform.OS === 'ios' || ANDROID_ON_DEVICE.test(identifier));
}

function merit({ identifier, language, isDefault }: ListedVoice, languageTag: string): number {
  const tag = language.replace('_', '-');
  const merits = [isDefault, !APPLE_NOVELTY.test(identifier), tag === languageTag, tag === 'en-US'];
  return merits.reduce((score, hasIt) => 2 * score + (hasIt ? 1 : 0), 0);
}

/** An English voice that sends nothing away. Null if the device has none. */
export function chooseVoice(voices: readonly ListedVoice[], languageTag: string): string | null {
  const usable = voices.filter((voice) => /^en([-_]|$)/i.test(voice.language) && isOnDevice(voice));
  usable.sort((one, other) => merit(other, languageTag) - merit(one, languageTag));
  return usable[0]?.identifier ?? null;
}
