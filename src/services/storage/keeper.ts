/** Keeps one part of the app's state and its storage in step. */
export interface Keeper {
  readonly holds: (key: string) => boolean;
  /** At the start, and again whenever another browser tab has written. Never rejects. */
  readonly load: () => Promise<void>;
  /** Writes what has changed, and with `retriesFailure` what could not be written before. */
  readonly save: (retriesFailure: boolean) => Promise<void>;
}
