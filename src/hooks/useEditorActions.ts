import { useMemo } from 'react';

import { announcements, type Wording } from '@/services/announcements';
import {
  awaitsFirstKey,
  cancelEdit,
  completeLines,
  copyTextOf,
  lastTerm,
  losesPart,
  pressEditorKey,
  saveEdit,
  writeEdit,
  type CalculatorKey,
} from '@/services/calculator';
import { announce } from '@/services/feedback';
import { localise, type Entry } from '@/services/numbers';
import { useStore } from '@/store';
import { refused, type PressOutcome } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import { pasteIntoSum } from '@/store/paste';

import { useCopy } from './useCopy';
import { useWording } from './useWording';

const { getState } = useStore;

function end(step: typeof saveEdit, wording: Wording): PressOutcome {
  const { calculation, refusal } = getState().applyStep(step);
  return refusal
    ? refused(refusal)
    : { announcement: announcements.correction(calculation, wording) };
}

function save(wording: Wording): PressOutcome {
  const { calculation, askToConfirm } = getState();
  const { sum, edit } = calculation;
  if (!edit || !losesPart(sum, edit) || saveEdit(calculation).refusal)
    return end(saveEdit, wording);

  const saved = { ...edit, lines: completeLines(edit.lines) };
  const { was, now } = writeEdit(sum, saved, wording.twoDecimals);
  const named = (line: string): string => localise(line.replace(/^\+ /, ''), wording.format);
  askToConfirm({
    title: `Replace ${named(was)} with ${named(now)}?`,
    confirmLabel: 'Replace',
    onConfirm: () => announce(end(saveEdit, wording).announcement!),
  });
  return {};
}

function press(key: CalculatorKey, wording: Wording): PressOutcome {
  if (key === '=') return save(wording);
  if (key === 'clear') return end(cancelEdit, wording);
  const outcome = getState().applyStep(pressEditorKey, key);
  return {
    refusal: outcome.refusal,
    announcement: announcements.calculatorKey(key, outcome, wording),
  };
}

function wouldRefuse(key: CalculatorKey): boolean {
  if (key === 'clear') return false;
  const { calculation } = getState();
  const { refusal } = key === '=' ? saveEdit(calculation) : pressEditorKey(calculation, key);
  return refusal !== undefined;
}

function entryBeingTyped(): Entry | null {
  const { edit } = getState().calculation;
  if (!edit || awaitsFirstKey(edit)) return null;
  const { entry, percent } = lastTerm(edit.lines);
  return percent ? null : entry;
}

/** The line editor's keys, where = saves and C cancels. */
export function useEditorActions(): KeypadActions<CalculatorKey> {
  const wording = useWording();
  const copy = useCopy();
  return useMemo(
    () => ({
      press: (key) => press(key, wording),
      wouldRefuse,
      entry: entryBeingTyped,
      copy: () => void copy(copyTextOf(getState().calculation, wording.twoDecimals)),
      paste: () => void pasteIntoSum(wording),
    }),
    [copy, wording]
  );
}
