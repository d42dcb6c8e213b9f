import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSumActions } from '@/hooks/useSumActions';
import type { CalculatorLayout } from '@/services/layout';
import { useStore } from '@/store';
import { selectBringBackOffer, selectCanBringBack } from '@/store/slices/calculatorSlice';
import { useLook } from '@/theme';

import { BringBackButton } from './BringBackButton';
import { CalculatorTools } from './CalculatorTools';
import { Display } from './Display';
import { OpenSumButton } from './OpenSumButton';
import { StatusRow } from './StatusRow';

interface CalculatorPanelProps {
  layout: CalculatorLayout;
  /** History and Copy, which the simplified interface leaves out. */
  hasTools: boolean;
}

/** Lies over the display's button, and not inside it: a control within a control is pressed twice. */
function BringBackOffer({ layout }: { layout: CalculatorLayout }): ReactElement | null {
  const { bringBack } = useSumActions();
  const offer = useStore((state) =>
    selectCanBringBack(state) ? selectBringBackOffer(state) : null
  );
  if (!offer) return null;

  const { field, display } = layout;
  const { y, width, height } = display.bringBack;
  return (
    <BringBackButton
      offer={offer}
      onPress={bringBack}
      width={width}
      height={height}
      baseSize={display.base.words}
      style={[styles.over, { top: field.paddingVertical + y, right: field.paddingHorizontal }]}
    />
  );
}

/** The tools and the outlined display. No key draws this again: only its parts follow the sum. */
export function CalculatorPanel({ layout, hasTools }: CalculatorPanelProps): ReactElement {
  const { gap, field, hasToolsBeside, display } = layout;
  const { theme } = useLook();
  return (
    <View style={[styles.fill, hasToolsBeside && styles.row, { gap }]}>
      {hasTools && <CalculatorTools layout={layout} />}
      <View style={[styles.fill, field, { borderColor: theme.accent }]}>
        <OpenSumButton layout={layout}>
          <Display room={display} />
        </OpenSumButton>
        <StatusRow room={display} />
        <BringBackOffer layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  over: { position: 'absolute' },
});
