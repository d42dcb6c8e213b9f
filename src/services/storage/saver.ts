import { shallow } from 'zustand/vanilla/shallow';

/** How one part of the app's state is read and written. A saver decides when. */
export interface StorageAdapter {
  readonly usesKey: (key: string) => boolean;
  /** That part of the state. A new value in one of its fields is a change to save. */
  readonly getState: () => object;
  /** Puts what is stored into the state. Resolves to false if a key could not be read. */
  readonly read: () => Promise<boolean>;
  /** Stores what differs from the last reading or writing, and leaves an unread key alone. */
  readonly write: (isRetry: boolean) => Promise<void>;
}

export interface Saver extends Pick<StorageAdapter, 'usesKey'> {
  /** For the start, and for whenever another browser tab has written. Never rejects. */
  readonly load: () => Promise<void>;
  /** Tries each change once, so that a failing storage is not asked again at every key. */
  readonly save: () => Promise<void>;
  /** Saves, and also tries again whatever could not be read or written before. */
  readonly retry: () => Promise<void>;
  /** Runs a task after those asked for earlier, so that it never works from half-written data. */
  readonly enqueue: (task: () => Promise<void>) => Promise<void>;
}

export function createSaver({ usesKey, getState, read, write }: StorageAdapter): Saver {
  let queue: Promise<unknown> = Promise.resolve();
  let lastTried: object | undefined;
  let isRead = false;

  function enqueue(task: () => Promise<void>): Promise<void> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function load(): Promise<void> {
    isRead = await read();
  }

  async function save(isRetry: boolean): Promise<void> {
    if (!isRetry && shallow(getState(), lastTried)) return;
    if (!isRead) await load();
    lastTried = getState();
    await write(isRetry);
  }

  return {
    usesKey,
    enqueue,
    load: () => enqueue(load),
    save: () => enqueue(() => save(false)),
    retry: () => enqueue(() => save(true)),
  };
}
