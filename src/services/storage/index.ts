export { historyKeeper, type HistoryKeeper, type HistoryView } from './historyKeeper';
export { itemKeeper } from './itemKeeper';
export type { Keeper } from './keeper';
export { onChangeElsewhere, onLeaving } from './platform';
export { storedCalculation } from './storedCalculation';
export { storedConverter } from './storedConverter';
export type { StoredItem } from './storedItem';
export { storedRates } from './storedRates';
export { storedSettings } from './storedSettings';
