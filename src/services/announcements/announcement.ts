export interface Announcement {
  readonly words: string;
  /**
   * `atOnce` cuts off what came before, `inTurn` waits for it, and `onNextScreen` waits until a
   * new screen has the focus.
   */
  readonly timing: 'atOnce' | 'inTurn' | 'onNextScreen';
  /** Said after a pause, unless another press comes first. */
  readonly afterPause?: string;
}
