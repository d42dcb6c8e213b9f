export { completeLines, type SumToSave } from './answer';
export * from './calcState';
export * from './calculation';
export { TOO_MANY_NUMBERS } from './corrections';
export * from './expression';
export { pressSumKey } from './keyRules';
export {
  awaitsFirstKey,
  EDIT_STAGES,
  losesPart,
  rewritten,
  type EditorKey,
  type LineEdit,
} from './lineEdit';
export * from './listing';
export * from './listSteps';
export { TWO_MINUSES } from './operandRules';
export * from './sum';
export { totalOf, withLines, withTerm } from './totals';
