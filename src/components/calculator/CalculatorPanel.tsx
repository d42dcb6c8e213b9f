import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_STROKE, type CalculatorLayout } from '@/services/layout';
import { radius, useLook } from '@/theme';

import { BringBackButton } from './BringBackButton';
import { CalculatorTools } from './CalculatorTools';
import { Display } from './Display';
import { OpenSumButton } from './OpenSumButton';

interface CalculatorPanelProps {
  layout: CalculatorLayout;
  /** History, Copy, the list and Bring back, which the simplified interface leaves out. */
  hasTools: boolean;
}

/** The tools and the outlined display. No key draws this again: only `Display` follows the sum. */
export function CalculatorPanel({ layout, hasTools }: CalculatorPanelProps): ReactElement {
  const { gap, inset, hasToolsBeside, display } = layout;
  const field = [styles.field, inset, { borderColor: useLook().theme.accent }];
  const content = <Display room={display} hasTools={hasTools} />;
  if (!hasTools) return <View style={field}>{content}</View>;

  return (
    <View style={[styles.fill, hasToolsBeside && styles.row, { gap }]}>
      <CalculatorTools layout={layout} />
      <View style={styles.fill}>
        <OpenSumButton inset={inset} style={field}>
          {content}
        </OpenSumButton>
        <BringBackButton layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  field: { flex: 1, borderRadius: radius.large, borderWidth: FIELD_STROKE },
});
