import type { NumberFormat } from '@/services/numbers';

/** How numbers are to be written and said. */
export interface Wording {
  readonly format: NumberFormat;
  readonly twoDecimals: boolean;
}

export interface Announcement {
  readonly words: string;
  /** What Voice says instead: a digit by itself, as a talking calculator does. */
  readonly voiceWords?: string;
  /**
   * `atOnce` cuts off what came before, `inTurn` waits for it, and `onNextScreen` waits until a
   * new screen has the focus.
   */
  readonly timing: 'atOnce' | 'inTurn' | 'onNextScreen';
  /** Said after a pause, unless another press comes first. */
  readonly afterPause?: string;
}
