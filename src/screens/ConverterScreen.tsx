import { useMemo, type ReactElement } from 'react';

import { AmountKeypad } from '@/components/converter/AmountKeypad';
import { ConverterPanel } from '@/components/converter/ConverterPanel';
import { KeypadFrame } from '@/components/keypad/KeypadFrame';
import { useTabArea } from '@/hooks/useTabArea';
import { layOutConverter } from '@/services/layout';

export function ConverterScreen(): ReactElement {
  const area = useTabArea();
  const layout = useMemo(() => layOutConverter(area), [area]);
  return (
    <KeypadFrame
      title="Converter"
      layout={layout}
      panel={<ConverterPanel layout={layout} />}
      keypad={<AmountKeypad layout={layout} />}
    />
  );
}
