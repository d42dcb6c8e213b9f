import { shallow } from 'zustand/vanilla/shallow';

import { getTabCopy, setTabCopy } from './platform';
import type { StorageAdapter } from './saver';
import { parseItem, readItem, serialiseItem, writeItem, type StoredItem } from './storedItem';

/** Makes one value of the one in this run of the app and the one found in storage. */
type Merge<Value> = (own: Value, stored: Value) => Value;

export interface ItemMerges<Value> {
  /** For when the state was changed while its key could not be read, and now it can. */
  readonly afterFailedRead: Merge<Value>;
  /** For when another browser tab has written. Without it, what that tab stored is taken whole. */
  readonly acrossTabs?: Merge<Value>;
}

interface ItemState<Value> {
  readonly getState: () => Value;
  readonly setState: (value: Value) => void;
}

/** For a part of the state that is stored whole under one key. */
export function itemAdapter<Value extends object>(
  item: StoredItem<Value>,
  { getState, setState }: ItemState<Value>,
  { afterFailedRead, acrossTabs }: ItemMerges<Value>
): StorageAdapter {
  const { key } = item;
  /** A state that equals this needs no writing. */
  let saved: Value | undefined;
  let isLocked = false;

  // The key is now another tab's, so this tab's own part needs a copy to outlast a reload.
  function valueOfThisTab(): Value | undefined {
    if (saved && !isLocked) {
      setTabCopy(key, serialiseItem(item, getState()));
      return getState();
    }
    const { value, condition } = parseItem(item, getTabCopy(key));
    return condition === 'read' ? value : undefined;
  }

  async function read(): Promise<boolean> {
    const { value, condition } = await readItem(item);
    if (condition === 'locked') {
      saved ??= getState();
    } else if (isLocked && !shallow(getState(), saved)) {
      setState(afterFailedRead(getState(), value));
      saved = value;
    } else {
      const own = acrossTabs && valueOfThisTab();
      setState(own ? acrossTabs(own, value) : value);
      saved = getState();
    }
    isLocked = condition === 'locked';
    return !isLocked;
  }

  async function write(): Promise<void> {
    const value = getState();
    if (shallow(value, saved)) return;
    if (isLocked) throw new Error(`${key} holds data that could not be read`);
    if (acrossTabs) setTabCopy(key, null);
    await writeItem(item, value);
    saved = value;
  }

  return { usesKey: (other) => other === key, getState, read, write };
}
