import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { numberWidthInEm, ROUNDING_MARK_EM, type TextFit } from '@/services/layout';
import { ABOUT } from '@/services/numbers';

import { NumberText } from './NumberText';
import { readAs } from './readAs';

export interface NumberRowProps {
  fit: TextFit;
  rounded: boolean;
  /** Makes the row one element that a screen reader says in these words. Not inside a button. */
  label?: string;
  testID?: string;
  markTestID?: string;
  before?: ReactNode;
  after?: ReactNode;
}

const MARK = [ABOUT];

/** A fitted number with its ≈ mark, set to the right. */
export function NumberRow(props: NumberRowProps): ReactElement {
  const { fit, rounded, label, testID, markTestID, before, after } = props;
  const { fontSize, lines } = fit;
  // From the table, which is a little wide: text that hugs its digits may lose the last one.
  const width = Math.max(...lines.map(numberWidthInEm)) * fontSize;
  return (
    <View {...(label !== undefined && readAs(label))} style={styles.row}>
      {before}
      {rounded && (
        <NumberText
          testID={markTestID}
          fontSize={fontSize}
          lines={MARK}
          style={{ width: ROUNDING_MARK_EM * fontSize }}
        />
      )}
      <NumberText {...fit} testID={testID} align="right" style={{ width }} />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', alignItems: 'flex-start' },
});
