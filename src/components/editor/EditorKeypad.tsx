import { useMemo, type ReactElement } from 'react';

import { editorKeys } from '@/components/calculator/calculatorKeys';
import { Keypad } from '@/components/keypad/Keypad';
import { useEditorActions } from '@/hooks/useEditorActions';
import type { CalculatorLayout } from '@/services/layout';
import { useLook } from '@/theme';

export function EditorKeypad({ layout }: { layout: CalculatorLayout }): ReactElement {
  const { numberFormat } = useLook();
  const { rowCount } = layout;
  const rows = useMemo(() => editorKeys(numberFormat, rowCount), [numberFormat, rowCount]);
  return (
    <Keypad rows={rows} actions={useEditorActions()} layout={layout} testIDPrefix="line-key-" />
  );
}
