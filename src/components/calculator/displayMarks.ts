import { OPERATOR_SYMBOLS, type CalcState } from '@/services/calculator';
import type { DisplayNote } from '@/services/layout';
import { ABOUT } from '@/services/numbers';

export interface StateMark {
  readonly symbol: string;
  readonly side: 'before' | 'after';
}

/** It stands where it is read: `= 36`, `+ 4` while 4 is typed, and `32 +` while a total waits. */
export function stateMarkOf(state: CalcState): StateMark | null {
  const { justEvaluated, pendingOp, isOperatorWaiting } = state;
  if (justEvaluated) return { symbol: '=', side: 'before' };
  if (!pendingOp) return null;
  const symbol = OPERATOR_SYMBOLS[pendingOp];
  return { symbol, side: isOperatorWaiting ? 'after' : 'before' };
}

export function noteOf({ note, rounded }: CalcState, refusal: string | null): DisplayNote | null {
  if (refusal) return { words: refusal, kind: 'refusal' };
  if (note) return { words: note, kind: 'help' };
  return rounded ? { words: `${ABOUT} rounded`, kind: 'aside' } : null;
}
