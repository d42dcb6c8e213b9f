import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { useSumActions } from '@/hooks/useSumActions';
import { fitButtons, placeBringBack, type CalculatorLayout } from '@/services/layout';
import { useStore } from '@/store';
import { selectCanBringBack } from '@/store/slices/calculatorSlice';

const LABEL = 'Bring back';

/** Lies over the empty display, and not inside it: a control within a control is pressed twice. */
export function BringBackButton({ layout }: { layout: CalculatorLayout }): ReactElement | null {
  const { bringBack } = useSumActions();
  const isOffered = useStore(selectCanBringBack);
  if (!isOffered) return null;

  const { x, y, ...size } = placeBringBack(layout);
  return (
    <ActionButton
      testID="sum-restore"
      label={LABEL}
      icon={Undo}
      fit={fitButtons([LABEL], size, layout.toolTextSize)}
      onPress={bringBack}
      style={{ position: 'absolute', left: x, top: y }}
    />
  );
}
