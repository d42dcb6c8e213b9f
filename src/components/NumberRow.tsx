import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { numberWidthInEm, type NumberFit } from '@/services/layout';
import { ABOUT } from '@/services/numbers';

import { NumberText } from './NumberText';
import { readAs } from './readAs';

export interface NumberRowProps {
  fit: NumberFit;
  /** The fit then starts with the ≈ mark, which is drawn as an element of its own. */
  rounded?: boolean;
  color?: string;
  /** Makes the row one element that a screen reader says in these words. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  markTestID?: string;
}

const MARK = [ABOUT];

/** A fitted number, set to the right. */
export function NumberRow(props: NumberRowProps): ReactElement {
  const { fit, rounded, color, label, style, testID, markTestID } = props;
  const { fontSize, decimalsSize = fontSize } = fit;
  const lines = rounded ? fit.lines.map((line) => line.replace(ABOUT, '')) : fit.lines;
  // From the table, which is a little wide: text that hugs its digits may lose the last one.
  const widths = lines.map(
    (line, index) => numberWidthInEm(line) * (index ? decimalsSize : fontSize)
  );
  const width = Math.max(...widths);
  return (
    <View {...(label !== undefined && readAs(label))} style={[styles.row, style]}>
      {rounded && (
        <NumberText
          testID={markTestID}
          fontSize={fontSize}
          lines={MARK}
          color={color}
          // It stays beside the first line, also where a later one is longer.
          style={{
            width: numberWidthInEm(ABOUT) * fontSize,
            marginRight: widths[0]! - width,
            zIndex: 1,
          }}
        />
      )}
      <NumberText
        {...fit}
        lines={lines}
        testID={testID}
        color={color}
        align="right"
        style={{ width }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', alignItems: 'flex-start' },
});
