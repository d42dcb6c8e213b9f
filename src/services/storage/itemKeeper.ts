import type { Keeper } from './keeper';
import { getTabCopy, setTabCopy } from './platform';
import { parseItem, readItem, serialiseItem, writeItem, type StoredItem } from './storedItem';

export interface ItemHolder<Value> {
  readonly current: () => Value;
  readonly isSame: (one: Value, other: Value | undefined) => boolean;
  readonly show: (value: Value) => void;
  /** For what is being typed: what a browser tab shows once another has stored something else. */
  readonly keepingOwn?: (own: Value, stored: Value) => Value;
}

export function itemKeeper<Value>(item: StoredItem<Value>, holder: ItemHolder<Value>): Keeper {
  const { key } = item;
  let lastTried: Value | undefined;
  let isLocked = false;
  let hasFailed = false;

  // The key is now another tab's, so this tab's own part needs a copy to outlast a reload.
  function ownValue(): Value | undefined {
    if (lastTried !== undefined) {
      setTabCopy(key, serialiseItem(item, holder.current()));
      return holder.current();
    }
    const { value, condition } = parseItem(item, getTabCopy(key));
    return condition === 'read' ? value : undefined;
  }

  return {
    holds: (changedKey) => changedKey === key,

    async load() {
      const { value, condition } = await readItem(item);
      isLocked = condition === 'locked';
      if (!isLocked) {
        const { keepingOwn, show } = holder;
        const own = keepingOwn && ownValue();
        show(own ? keepingOwn(own, value) : value);
      }
      lastTried = holder.current();
    },

    async save(retriesFailure) {
      const value = holder.current();
      if (holder.isSame(value, lastTried) && !(hasFailed && retriesFailure)) return;
      lastTried = value;
      try {
        if (isLocked) throw new Error(`${key} holds data that could not be read`);
        if (holder.keepingOwn) setTabCopy(key, null);
        await writeItem(item, value);
        hasFailed = false;
      } catch (failure) {
        hasFailed = true;
        throw failure;
      }
    },
  };
}
