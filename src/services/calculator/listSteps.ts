// The steps that start in the list: corrections and pasting. Lines count from 0.
import { asCarried, isNegative } from '@/services/numbers';

import { completeLines } from './answer';
import {
  putNumber,
  putSum,
  refusingFailure,
  settle,
  withNotice,
  type Calculation,
  type StepOutcome,
} from './calculation';
import { replaceLines, withoutLine } from './corrections';
import { writeLineCount, writeLines, writeOperand } from './expression';
import {
  editBelowLine,
  editOfLine,
  linesBeforeEdit,
  pasteIntoEdit,
  pressEditKey,
  type EditorKey,
  type EditOutcome,
  type LineEdit,
} from './lineEdit';
import { NO_NUMBER, TWO_MINUSES } from './operandRules';
import { lastTerm, type Line, type Operand, type Sum } from './sum';

/** A longer line is named by its place, so that the note stays short. */
const LONGEST_NAMED_LINE = 12;

function inEditor(
  calculation: Calculation,
  rule: (sum: Sum, edit: LineEdit) => EditOutcome
): StepOutcome {
  const { sum, kept, edit: before } = calculation;
  if (!before) return { calculation };
  return refusingFailure(calculation, () => {
    const { edit, ...report } = rule(sum, before);
    return { ...report, calculation: report.refusal ? calculation : { sum, kept, edit } };
  });
}

export function removeLine(calculation: Calculation, index: number): StepOutcome {
  const lines = completeLines(calculation.sum.lines);
  const text = writeLines(lines.slice(index, index + 1));
  return withNotice(settle(calculation, withoutLine(calculation.sum, index)), {
    words: `Removed ${text.length > LONGEST_NAMED_LINE ? `line ${index + 1}` : text}`,
    lineIndex: Math.min(index, lines.length - 2),
  });
}

export function startChange({ sum, kept }: Calculation, index: number): StepOutcome {
  return { calculation: { sum, kept, edit: editOfLine(sum, index) } };
}

export function startLineBelow(calculation: Calculation, index: number): StepOutcome {
  const { sum, kept } = calculation;
  const edit = editBelowLine(sum, index);
  return 'refusal' in edit ? { calculation, ...edit } : { calculation: { sum, kept, edit } };
}

export function pressEditorKey(calculation: Calculation, key: EditorKey): StepOutcome {
  return inEditor(calculation, (sum, edit) => pressEditKey(sum, edit, key));
}

export function cancelEdit(calculation: Calculation): StepOutcome {
  const { sum, kept, edit } = calculation;
  if (!edit) return { calculation };
  const notice = { words: 'Not changed', lineIndex: edit.index - (edit.replaces === 0 ? 1 : 0) };
  return { calculation: { sum, kept, edit: null, notice } };
}

export function saveEdit(calculation: Calculation): StepOutcome {
  const { sum, edit } = calculation;
  if (!edit) return { calculation };
  const { index, replaces } = edit;
  const lines = completeLines(edit.lines);
  if (lines.length === 0) return { calculation, ...NO_NUMBER };

  const outcome = replaceLines(sum, index, replaces, lines);
  if (writeLines(lines) === writeLines(linesBeforeEdit(sum, edit))) {
    // Nothing for History or Bring back, but an unfinished sum must still wait on an operator.
    const same = { sum: sum.isFinished ? sum : outcome.sum, refusal: outcome.refusal };
    return withNotice(settle(calculation, same), { words: 'Not changed', lineIndex: index });
  }
  return withNotice(settle(calculation, outcome), {
    words: `Line ${index + 1} ${replaces === 0 ? 'added' : 'changed'}`,
    lineIndex: index,
  });
}

/** It stands as a recalled value does: a digit starts it again, and a backspace takes it whole. */
export function pasteNumber(calculation: Calculation, { entry, percent }: Operand): StepOutcome {
  const number = { entry: asCarried(entry), percent };
  const outcome = calculation.edit
    ? inEditor(calculation, (sum, edit) => pasteIntoEdit(sum, edit, number))
    : putNumber(calculation, number);
  if (outcome.refusal) return outcome;

  const { sum, edit } = outcome.calculation;
  const pasted = lastTerm((edit ?? sum).lines);
  const followsMinus = pasted.operator === '-' || !isNegative(pasted.entry);
  if (isNegative(number.entry) && followsMinus) return { calculation, ...TWO_MINUSES };
  if (edit) return outcome;
  const words = `Pasted ${writeOperand(pasted)}`;
  return withNotice(outcome, { words, lineIndex: sum.lines.length - 1, isOnDisplay: true });
}

export function pasteSum(calculation: Calculation, lines: readonly Line[]): StepOutcome {
  const words = `Pasted ${writeLineCount(lines.length)}`;
  return withNotice(putSum(calculation, lines, true), { words, isOnDisplay: true });
}
