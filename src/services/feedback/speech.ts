import type { Announcement } from '@/services/announcements';

import { tellScreenReader } from './screenReader';
import { speakAloud } from './voice';

/** VoiceOver drops what it is saying when the screen or the focus changes. */
const SETTLING_MS = 600;
const PAUSE_MS = 1000;

let settling: ReturnType<typeof setTimeout> | null = null;
let heldBack: string[] = [];
let pause: ReturnType<typeof setTimeout> | undefined;

/** Holds the screen reader's announcements back until the new screen has the focus. */
export function expectScreenChange(): void {
  clearTimeout(settling ?? undefined);
  settling = setTimeout(() => {
    settling = null;
    if (heldBack.length > 0) tellScreenReader(heldBack.splice(0).join('. '), false);
  }, SETTLING_MS);
}

/** Drops whatever has yet to be said. */
export function hush(): void {
  clearTimeout(pause);
  clearTimeout(settling ?? undefined);
  settling = null;
  heldBack = [];
}

/** The one route to the screen reader and the voice. */
export function announce({ words, voiceWords = words, timing, afterPause }: Announcement): void {
  const interrupts = timing !== 'inTurn';
  if (interrupts) {
    clearTimeout(pause);
    heldBack = [];
  }
  if (timing === 'onNextScreen') expectScreenChange();

  speakAloud(voiceWords, interrupts);
  if (settling) heldBack.push(words);
  else tellScreenReader(words, interrupts);
  if (afterPause) pause = setTimeout(announce, PAUSE_MS, { words: afterPause, timing: 'inTurn' });
}
