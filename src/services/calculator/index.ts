export * from './calcState';
export * from './calculation';
export type { Change } from './changeRules';
export * from './expressionLine';
export { pressSumKey, type FinishedSum } from './keyRules';
export { NO_NUMBER } from './operandRules';
export { countRows, rowsOf, writeRow, type Row, type TotalledRow } from './rows';
export * from './sum';
export { workOutSum } from './totals';
