import { shallow } from 'zustand/shallow';

import { logFailure } from '@/services/log';
import {
  itemKeeper,
  onChangeElsewhere,
  onLeaving,
  storedCalculation,
  storedConverter,
  storedRates,
  storedSettings,
  type Keeper,
  type StoredItem,
} from '@/services/storage';

import { useStore, type StoreState } from '.';
import { selectStoredCalculator } from './slices/calculatorSlice';

const SAVE_FAILED = "Couldn't save. New changes may be lost when the app closes.";

function keeperOf<Value extends Partial<StoreState>>(
  item: StoredItem<Value>,
  select: (state: StoreState) => Value,
  keepingOwn?: (own: Value, stored: Value) => Value
): Keeper {
  const current = (): Value => select(useStore.getState());
  return itemKeeper(item, { current, isSame: shallow, show: useStore.setState, keepingOwn });
}

function itemKeepers(): Keeper[] {
  return [
    keeperOf(storedSettings, ({ settings, customSettings }) => ({ settings, customSettings })),
    keeperOf(storedCalculation, selectStoredCalculator, (own) => own),
    keeperOf(
      storedConverter,
      ({ converter }) => ({ converter }),
      (own, stored) => ({ converter: { ...stored.converter, amount: own.converter.amount } })
    ),
    keeperOf(storedRates, ({ snapshot }) => ({ snapshot })),
  ];
}

/** However often it is called in one turn, runs `task` once in the next. */
function nextTurn(task: () => void): () => void {
  let isWaiting = false;
  return () => {
    if (isWaiting) return;
    isWaiting = true;
    setTimeout(() => {
      isWaiting = false;
      task();
    }, 0);
  };
}

/** Reads every key into the store, then keeps the two in step. Resolves to a way to stop. */
export async function restoreAndKeepSaved(): Promise<() => void> {
  const { historyKeeper } = useStore.getState();
  const keepers = [...itemKeepers(), historyKeeper];

  let hasWarned = false;
  function warnOnce(failure: unknown): void {
    logFailure(failure);
    if (!hasWarned) useStore.getState().showToast(SAVE_FAILED);
    hasWarned = true;
  }

  function save(retriesFailures: boolean): void {
    for (const keeper of keepers) keeper.save(retriesFailures).catch(warnOnce);
  }

  // Clearing the history in another tab is 500 changes, which need only one reading.
  const loadHistorySoon = nextTurn(() => void historyKeeper.load());
  const stopFollowing = onChangeElsewhere((key) => {
    for (const keeper of keepers.filter(({ holds }) => key === null || holds(key))) {
      if (keeper === historyKeeper) loadHistorySoon();
      else void keeper.load();
    }
  });
  await Promise.all(keepers.map(({ load }) => load()));

  // The display and the key's feedback come first.
  const saveSoon = nextTurn(() => save(false));
  const stops = [stopFollowing, useStore.subscribe(saveSoon), onLeaving(() => save(true))];
  saveSoon(); // A version 1 history is split without waiting for a change.

  return () => {
    for (const stop of stops) stop();
    save(true);
  };
}
