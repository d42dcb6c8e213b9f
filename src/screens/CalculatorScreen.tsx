import { useMemo, type ReactElement } from 'react';

import { CalculatorKeypad } from '@/components/calculator/CalculatorKeypad';
import { CalculatorPanel } from '@/components/calculator/CalculatorPanel';
import { KeypadFrame } from '@/components/keypad/KeypadFrame';
import { useTabArea } from '@/hooks/useTabArea';
import { isWide, layOutKeypad } from '@/services/layout';

const UPRIGHT = { rows: 5, columns: 4, heightShare: 0.565 } as const;
const REFLOWED = { ...UPRIGHT, rows: 4, columns: 5 } as const;
const REFLOW_BELOW_HEIGHT = 400;

export function CalculatorScreen(): ReactElement {
  const area = useTabArea();
  const shape = isWide(area) && area.height < REFLOW_BELOW_HEIGHT ? REFLOWED : UPRIGHT;
  const layout = useMemo(() => layOutKeypad(area, shape), [area, shape]);
  return (
    <KeypadFrame
      title="Calculator"
      layout={layout}
      panel={<CalculatorPanel layout={layout} />}
      keypad={<CalculatorKeypad layout={layout} rowCount={shape.rows} />}
    />
  );
}
