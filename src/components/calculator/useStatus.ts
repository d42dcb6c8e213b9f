import { noteHeight } from '@/components/Note';
import { useMessage, type Message } from '@/hooks/useMessage';
import { OPERATOR_SYMBOLS, type CalcState } from '@/services/calculator';
import type { DisplayRoom } from '@/services/layout';
import { localise } from '@/services/numbers';
import { selectCalcState, useStore } from '@/store';
import { useLook } from '@/theme';
import type { Size } from '@/types/geometry';

interface Status {
  /** = or the pending operator. */
  readonly mark: string | null;
  readonly message: Message | null;
  readonly messageRoom: Size;
}

function markOf({ justEvaluated, rounded, pendingOp }: CalcState): string | null {
  // The one mark of a rounded answer is the ≈ before it.
  if (justEvaluated) return rounded ? null : '=';
  return pendingOp && OPERATOR_SYMBOLS[pendingOp];
}

/** What the foot of the display holds, and the room that it takes. */
export function useStatus({ width, statusHeight }: DisplayRoom): Status {
  const { numberFormat } = useLook();
  const mark = useStore((state) => markOf(selectCalcState(state)));
  const note = useStore((state) => selectCalcState(state).note);
  const message = useMessage(note && localise(note, numberFormat));
  const row = { width: mark ? width - statusHeight : width, height: statusHeight };
  return { mark, message, messageRoom: { ...row, height: noteHeight(message, row, numberFormat) } };
}
