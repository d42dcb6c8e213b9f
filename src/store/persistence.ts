import { logFailure } from '@/services/log';
import {
  calculationMerges,
  converterMerges,
  createSaver,
  itemAdapter,
  onChangeElsewhere,
  onLeaving,
  ratesMerges,
  settingsMerges,
  storedCalculation,
  storedConverter,
  storedRates,
  storedSettings,
  type ItemMerges,
  type Saver,
  type StoredItem,
} from '@/services/storage';

import { useStore, type StoreState } from '.';
import { selectStoredCalculator } from './slices/calculatorSlice';

const SAVE_FAILED = "Couldn't save your changes";

function saverOf<Value extends Partial<StoreState>>(
  item: StoredItem<Value>,
  merges: ItemMerges<Value>,
  select: (state: StoreState) => Value
): Saver {
  const getState = (): Value => select(useStore.getState());
  return createSaver(itemAdapter<Value>(item, { getState, setState: useStore.setState }, merges));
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
  const { historySaver } = useStore.getState();
  const savers = [
    saverOf(storedSettings, settingsMerges, ({ settings, customSettings }) => ({
      settings,
      customSettings,
    })),
    saverOf(storedCalculation, calculationMerges, selectStoredCalculator),
    saverOf(storedConverter, converterMerges, ({ converter }) => ({ converter })),
    saverOf(storedRates, ratesMerges, ({ snapshot }) => ({ snapshot })),
    historySaver,
  ];

  let hasWarned = false;
  function warnOnce(failure: unknown): void {
    logFailure(failure);
    if (!hasWarned) useStore.getState().showToast(SAVE_FAILED);
    hasWarned = true;
  }

  const saveAll = (): void => savers.forEach(({ save }) => save().catch(warnOnce));
  const retryAll = (): void => savers.forEach(({ retry }) => retry().catch(warnOnce));

  // Clearing the history in another tab is 500 changes, which need only one reading.
  const loadHistorySoon = nextTurn(() => void historySaver.load());
  const stopFollowingTabs = onChangeElsewhere((key) => {
    for (const saver of savers.filter(({ usesKey }) => key === null || usesKey(key))) {
      if (saver === historySaver) loadHistorySoon();
      else void saver.load();
    }
  });
  await Promise.all(savers.map(({ load }) => load()));

  // In the next turn, so that the display and the key's feedback come first.
  const saveSoon = nextTurn(saveAll);
  const retrySoon = nextTurn(retryAll);
  const stops = [
    stopFollowingTabs,
    // A new screen may be about to show what could not be read.
    useStore.subscribe(({ screen }, before) =>
      screen === before.screen ? saveSoon() : retrySoon()
    ),
    onLeaving(retryAll),
  ];
  retrySoon(); // For a read that has just failed, and to split a version 1 history.

  return () => {
    for (const stop of stops) stop();
    retryAll();
  };
}
