import {
  calcStateOf,
  OPERATOR_SYMBOLS,
  writeOperand,
  writeRow,
  type Calculation,
  type KeyOutcome,
  type Row,
} from '@/services/calculator';
import {
  decimalMarkName,
  inWords,
  isBlank,
  withRoundingMark,
  type NumberFormat,
} from '@/services/numbers';

export interface CalculatorWording {
  readonly format: NumberFormat;
  readonly twoDecimals: boolean;
}

const EVENT_WORDS = {
  errorTakenBack: 'sum is back',
  changed: 'changed',
  changeCancelled: 'not changed',
} as const;

function describeDisplay(
  calculation: Calculation,
  { format, twoDecimals }: CalculatorWording
): string {
  const { display, rounded, pendingOp, justEvaluated, error } = calcStateOf(
    calculation,
    twoDecimals
  );
  if (error) return error;

  const { sum, change } = calculation;
  const number = inWords(withRoundingMark({ text: display, rounded }), format);
  const operator = pendingOp && inWords(OPERATOR_SYMBOLS[pendingOp], format);
  if (change) return operator && !change.operand ? `${operator} ${number}` : number;
  if (justEvaluated) return `equals ${number}`;
  if (sum.current.percent) return `${inWords(writeOperand(sum.current), format)} is ${number}`;
  if (!operator || !isBlank(sum.current.entry)) return number;
  return `${operator}, ${sum.terms.at(-1)?.waiting ? 'only the last part,' : 'total'} ${number}`;
}

/** Where the calculator stands after a recall, a bringing back or the start of a change. */
export function describeCalculation(calculation: Calculation, wording: CalculatorWording): string {
  const words = describeDisplay(calculation, wording);
  return calculation.change ? `${calcStateOf(calculation).note}, ${words}` : words;
}

/** The one announcement that a key, or the removal of a row, leads to. */
export function describeKey(
  { calculation, refusal, deleted, event }: KeyOutcome,
  wording: CalculatorWording
): string {
  const { format } = wording;
  if (refusal) return inWords(refusal, format);
  if (event === 'cleared') return 'cleared';
  if (deleted === '') return 'nothing to delete';

  const words = describeDisplay(calculation, wording);
  if (event) return `${EVENT_WORDS[event]}, ${words}`;
  if (!deleted) return words;
  return `deleted ${deleted === '.' ? decimalMarkName(format) : inWords(deleted, format)}, ${words}`;
}

/** A row of the list: "row 9, plus 7.25". */
export function describeRow(row: Row, index: number, format: NumberFormat): string {
  return `row ${index + 1}, ${inWords(writeRow(row), format)}`;
}
