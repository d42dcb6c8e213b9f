import { useMemo, type ReactElement } from 'react';

import { CalculatorKeypad } from '@/components/calculator/CalculatorKeypad';
import { CalculatorPanel } from '@/components/calculator/CalculatorPanel';
import { KeypadFrame } from '@/components/keypad/KeypadFrame';
import { useTabArea } from '@/hooks/useTabArea';
import { layOutCalculator } from '@/services/layout';
import { useStore } from '@/store';

export function CalculatorScreen(): ReactElement {
  const area = useTabArea();
  const hasTools = useStore(({ settings }) => !settings.simplifiedUi);
  const layout = useMemo(() => layOutCalculator(area, hasTools), [area, hasTools]);
  return (
    <KeypadFrame
      title="Calculator"
      layout={layout}
      panel={<CalculatorPanel layout={layout} hasTools={hasTools} />}
      keypad={<CalculatorKeypad layout={layout} rowCount={layout.rowCount} />}
    />
  );
}
