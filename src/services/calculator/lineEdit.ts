// The line editor. Only a line's start has rules of its own; every other key is the calculator's.
import {
  attempt,
  EMPTY_ENTRY,
  hasNumber,
  isBlank,
  isNegative,
  isOperator,
  LONE_SIGN,
  negated,
  type Operator,
  type Refusal,
} from '@/services/numbers';

import { completeLines } from './answer';
import { TOO_MANY_NUMBERS, withFirstTerm } from './corrections';
import { pressSumKey, withOperand, type StepReport, type SumOutcome } from './keyRules';
import { isDeletingKey, NO_NUMBER, withRecalled } from './operandRules';
import {
  BLANK_OPERAND,
  countNumbers,
  isAdditive,
  lastTerm,
  plainOperand,
  unfinished,
  type CalculatorKey,
  type Line,
  type Operand,
  type Sum,
  type WrittenLine,
} from './sum';
import { withLines } from './totals';

/**
 * How far the typing has gone. In the first two, a digit starts the line again. `afterTimes` is
 * straight after × or ÷ was set as its operator, where − is a sign.
 */
export const EDIT_STAGES = ['firstKey', 'afterTimes', 'carriedOn', 'startedAgain'] as const;

/** The sum stays as it is until the edit is saved. */
export interface LineEdit {
  /** Saving puts `lines` in the place of `replaces` lines from `index` on: none for a new line. */
  readonly index: number;
  readonly replaces: number;
  readonly lines: readonly Line[];
  readonly stage: (typeof EDIT_STAGES)[number];
}

export interface EditOutcome extends StepReport {
  readonly edit: LineEdit;
}

/** = and C end the edit, and are not typed into it. */
export type EditorKey = Exclude<CalculatorKey, '=' | 'clear'>;

const NEW_LINE: WrittenLine = {
  terms: [{ ...BLANK_OPERAND, operator: '+' }],
  followsEquals: false,
};
const TIMES_FIRST: Refusal = { refusal: 'Type the quantity first' };
const AT_OPERATOR: Refusal = { refusal: 'Nothing to delete' };
const LINE_WAITS: Refusal = { refusal: 'Finish this line first' };

export function editOfLine(sum: Sum, index: number): LineEdit {
  const lines = completeLines(sum.lines).slice(index, index + 1);
  return { index, replaces: 1, lines, stage: 'firstKey' };
}

export function editBelowLine(sum: Sum, lineAbove: number): LineEdit | Refusal {
  const index = lineAbove + 1;
  if (!hasNumber(lastTerm(sum.lines.slice(0, index)).entry)) return LINE_WAITS;
  const edit: LineEdit = { index, replaces: 0, lines: [], stage: 'carriedOn' };
  return attempt<LineEdit | Refusal>(
    () => rewritten(sum, edit, [NEW_LINE]),
    (refusal) => ({ refusal })
  );
}

export function linesBeforeEdit(sum: Sum, { index, replaces }: LineEdit): readonly Line[] {
  return completeLines(sum.lines).slice(index, index + replaces);
}

/** Whether a line that was started again has lost its % or some of its numbers. */
export function losesPart(sum: Sum, edit: LineEdit): boolean {
  const old = linesBeforeEdit(sum, edit);
  const percentages = (lines: readonly Line[]): number =>
    lines.flatMap(({ terms }) => terms).filter(({ percent }) => percent).length;
  return (
    edit.stage === 'startedAgain' &&
    (countNumbers(edit.lines) < countNumbers(old) || percentages(edit.lines) < percentages(old))
  );
}

function linesAbove(sum: Sum, { index }: Pick<LineEdit, 'index'>): readonly Line[] {
  return completeLines(sum.lines).slice(0, index);
}

/** Throws where the lines have no answer. */
export function rewritten(
  sum: Sum,
  edit: Omit<LineEdit, 'lines'>,
  written: readonly WrittenLine[]
): LineEdit {
  return { ...edit, lines: withLines(linesAbove(sum, edit), written).slice(edit.index) };
}

export const awaitsFirstKey = ({ stage }: LineEdit): boolean =>
  stage === 'firstKey' || stage === 'afterTimes';

/** Empties the line after its operator, or after the first line's sign. */
function startedAgain(sum: Sum, edit: LineEdit, withSign = false): LineEdit {
  const line = edit.lines[0]!;
  const { operator, entry } = line.terms[0]!;
  const start = withSign || (edit.index === 0 && isNegative(entry)) ? LONE_SIGN : EMPTY_ENTRY;
  const terms = [{ ...plainOperand(start), operator }];
  return rewritten(sum, { ...edit, stage: 'startedAgain' }, [{ ...line, terms }]);
}

function withOperator(sum: Sum, edit: LineEdit, operator: Operator): LineEdit {
  const [line, ...rest] = edit.lines;
  const { entry } = line!.terms[0]!;
  const signed = isNegative(entry) === (operator === '-') ? entry : negated(entry);
  const first = withFirstTerm(line!, edit.index === 0 ? { entry: signed } : { operator });
  return rewritten(sum, edit, [first, ...rest]);
}

/** An operator that acts on the line's start. Null where it acts on its end. */
function operatorAtStart(sum: Sum, edit: LineEdit, key: Operator): LineEdit | Refusal | null {
  const { operator, entry } = edit.lines[0]!.terms[0]!;
  const takesTotal = !isAdditive(operator);
  if (awaitsFirstKey(edit)) {
    if (key === '-' && edit.stage === 'afterTimes') return startedAgain(sum, edit, true);
    if (isAdditive(key)) return withOperator(sum, { ...edit, stage: 'firstKey' }, key);
    return takesTotal ? withOperator(sum, { ...edit, stage: 'afterTimes' }, key) : null;
  }
  if (hasNumber(entry) || (key === '-' && takesTotal)) return null;
  if (edit.index === 0 && !isAdditive(key)) return NO_NUMBER;
  if (key === '*' && !takesTotal) return TIMES_FIRST;
  return withOperator(sum, { ...startedAgain(sum, edit), stage: edit.stage }, key);
}

/** Runs a rule of the calculator's on the sum as far as the end of the edit. */
function atEnd(sum: Sum, edit: LineEdit, rule: (draft: Sum) => SumOutcome): EditOutcome {
  const {
    sum: draft,
    oldSum,
    ...report
  } = rule(unfinished([...linesAbove(sum, edit), ...edit.lines]));
  // On the calculator, the key would have finished a full sum and started another.
  if (oldSum) return { edit, ...TOO_MANY_NUMBERS };
  if (draft.failure) return { edit, refusal: draft.failure.message };
  const stage = awaitsFirstKey(edit) ? 'carriedOn' : edit.stage;
  return { ...report, edit: { ...edit, stage, lines: draft.lines.slice(edit.index) } };
}

/** Throws where the line would have no answer. */
export function pressEditKey(sum: Sum, edit: LineEdit, key: EditorKey): EditOutcome {
  const atStart = isOperator(key) && operatorAtStart(sum, edit, key);
  if (atStart) return 'refusal' in atStart ? { edit, ...atStart } : { edit: atStart };
  if (isDeletingKey(key) && isBlank(edit.lines[0]!.terms[0]!.entry))
    return { edit, ...AT_OPERATOR };

  const isDigit = !isOperator(key) && !isDeletingKey(key) && key !== '%';
  const start = isDigit && awaitsFirstKey(edit) ? startedAgain(sum, edit) : edit;
  return atEnd(sum, start, (draft) => pressSumKey(draft, key));
}

/** A pasted number starts the line again, as a digit would. Throws where the line would have no answer. */
export function pasteIntoEdit(sum: Sum, edit: LineEdit, number: Operand): EditOutcome {
  const start = awaitsFirstKey(edit) ? startedAgain(sum, edit) : edit;
  return atEnd(sum, start, (draft) =>
    withOperand(draft, withRecalled(lastTerm(draft.lines), number))
  );
}
