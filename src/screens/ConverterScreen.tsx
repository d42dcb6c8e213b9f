import { useMemo, type ReactElement } from 'react';

import { AmountKeypad } from '@/components/converter/AmountKeypad';
import { ConverterPanel } from '@/components/converter/ConverterPanel';
import { KeypadFrame } from '@/components/keypad/KeypadFrame';
import { useTabArea } from '@/hooks/useTabArea';
import { layOutKeypad } from '@/services/layout';

const SHAPE = { rows: 3, columns: 4, heightShare: 0.3 };

export function ConverterScreen(): ReactElement {
  const area = useTabArea();
  const layout = useMemo(() => layOutKeypad(area, SHAPE), [area]);
  return (
    <KeypadFrame
      title="Converter"
      layout={layout}
      panel={<ConverterPanel layout={layout} />}
      keypad={<AmountKeypad layout={layout} />}
    />
  );
}
