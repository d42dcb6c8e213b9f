import { useMemo, type ReactElement } from 'react';

import { EditorKeypad } from '@/components/editor/EditorKeypad';
import { EditorPanel } from '@/components/editor/EditorPanel';
import { KeypadFrame } from '@/components/keypad/KeypadFrame';
import { useEditorClosing } from '@/hooks/useEditorClosing';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { layOutCalculator } from '@/services/layout';

export function LineEditorScreen(): ReactElement {
  const { safe } = useWindowLayout();
  const layout = useMemo(() => layOutCalculator(safe), [safe]);
  useEditorClosing();
  return (
    <KeypadFrame
      title="Line editor"
      layout={layout}
      panel={<EditorPanel layout={layout} />}
      keypad={<EditorKeypad layout={layout} />}
    />
  );
}
