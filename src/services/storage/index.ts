export { storedCalculation } from './storedCalculation';
export { storedHistory } from './storedHistory';
export { openStoredItem, type StoredItem } from './storedItem';
export { storedSettings } from './storedSettings';
