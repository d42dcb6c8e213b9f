import { reloadAppAsync } from 'expo';
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';

import { logFailure } from '@/services/log';
import type { NumberFormat } from '@/services/numbers';

import { mixWithOtherAudio } from './audioMode';
import { chooseVoice } from './voiceChoice';

/** A browser with no voices never answers. */
const LISTING_MS = 1500;

type Speak = (words: string, interrupts: boolean) => void;

let speakWithVoice: Speak | null = null;
let hasListedVoices = false;

/**
 * On Android, expo-speech shuts its engine down with the Activity and never starts another. The
 * sign of that is a listing that fails where one has worked, and only a reload makes a new engine.
 */
async function listVoices(): Promise<Voice[]> {
  try {
    const voices = await getAvailableVoicesAsync();
    hasListedVoices = true;
    return voices;
  } catch (failure) {
    if (hasListedVoices) await reloadAppAsync('The speech engine has shut down');
    throw failure;
  }
}

// An English voice would read 1.234 as a little over one.
function withEnglishMarks(words: string, { decimalMark, groupMark }: NumberFormat): string {
  const english: Record<string, string> = { [decimalMark]: '.', [groupMark]: ',' };
  return words.replace(/(\d)(\D)(?=\d)/g, (_, digit, mark) => digit + (english[mark] ?? mark));
}

/** Looks for a voice and reports whether there is one. Returns the function that silences it. */
export function loadVoice(
  languageTag: string,
  format: NumberFormat,
  report: (hasVoice: boolean) => void
): () => void {
  let voice: string | null = null;
  let unspoken = '';
  const timer = setTimeout(report, LISTING_MS, false);

  const say: Speak = (words, interrupts) => {
    unspoken = voice ? '' : words;
    if (!voice) return;
    if (interrupts) stop().catch(logFailure);
    speak(withEnglishMarks(words, format), { voice, language: 'en' });
  };
  speakWithVoice = say;

  Promise.all([listVoices(), mixWithOtherAudio()])
    .then(([voices]) => {
      if (speakWithVoice !== say) return;
      clearTimeout(timer);
      voice = chooseVoice(voices, languageTag);
      report(voice !== null);
      if (unspoken) say(unspoken, true);
    })
    .catch(logFailure);

  return () => {
    clearTimeout(timer);
    speakWithVoice = null;
    if (voice) stop().catch(logFailure);
  };
}

/** Does nothing unless a voice has been loaded. */
export function speakAloud(words: string, interrupts: boolean): void {
  speakWithVoice?.(words, interrupts);
}
