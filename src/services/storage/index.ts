export { storedCalculation } from './storedCalculation';
export { storedConverter } from './storedConverter';
export { storedHistory } from './storedHistory';
export { openStoredItem, type StoredItem } from './storedItem';
export { storedRates } from './storedRates';
export { storedSettings } from './storedSettings';
