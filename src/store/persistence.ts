import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import {
  openStoredItem,
  storedCalculation,
  storedConverter,
  storedHistory,
  storedRates,
  storedSettings,
  type StoredItem,
} from '@/services/storage';
import { afterDisplay } from '@/services/timing';

import { useStore, type StoreState } from '.';
import { selectStoredCalculator } from './slices/calculatorSlice';

const SAVE_FAILED = "Couldn't save. New changes may be lost when the app closes.";

type SaveIfNeeded = (retriesFailure: boolean) => Promise<void>;

async function restore<Value extends Partial<StoreState>>(
  item: StoredItem<Value>,
  select: (state: StoreState) => Value
): Promise<SaveIfNeeded> {
  const { value, save } = await openStoredItem(item);
  useStore.setState(value);

  let lastTried = value;
  let hasFailed = false;
  return async (retriesFailure) => {
    const current = select(useStore.getState());
    if (shallow(current, lastTried) && !(hasFailed && retriesFailure)) return;
    lastTried = current;
    hasFailed = true;
    await save(current);
    hasFailed = false;
  };
}

/** Reads every key into the store, then saves each as it changes. Resolves to a way to stop. */
export async function restoreAndKeepSaved(): Promise<() => void> {
  const savers = await Promise.all([
    restore(storedSettings, ({ settings, customSettings }) => ({ settings, customSettings })),
    restore(storedHistory, ({ history }) => ({ history })),
    restore(storedCalculation, selectStoredCalculator),
    restore(storedConverter, ({ converter }) => ({ converter })),
    restore(storedRates, ({ snapshot }) => ({ snapshot })),
  ]);

  let hasWarned = false;
  function warnOnce(): void {
    if (!hasWarned) useStore.getState().showToast(SAVE_FAILED);
    hasWarned = true;
  }

  function saveChanges(retriesFailures: boolean): void {
    for (const saveIfNeeded of savers) saveIfNeeded(retriesFailures).catch(warnOnce);
  }

  const unsubscribe = useStore.subscribe(() => afterDisplay(() => saveChanges(false)));
  const leaving = AppState.addEventListener('change', () => saveChanges(true));

  return () => {
    unsubscribe();
    leaving.remove();
    saveChanges(true);
  };
}
