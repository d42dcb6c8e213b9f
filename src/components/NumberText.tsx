import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { LINE_HEIGHT, NUMBER_TRACKING, type TextFit } from '@/services/layout';
import { typeface, useLook } from '@/theme';

import { ScaledText, TextSpan } from './ScaledText';

interface NumberTextProps extends TextFit {
  align?: 'left' | 'right';
  color?: string;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

// A browser breaks between blocks, so there a number that is selected or read gains no character.
const LINE_BREAK = Platform.OS === 'web' ? '' : '\n';

/** Heavy, evenly spaced text, broken exactly where it was fitted. */
export function NumberText(props: NumberTextProps): ReactElement {
  const { lines, fontSize, align, color, style, testID } = props;
  const { theme, numberFormat } = useLook();
  const { groupMark } = numberFormat;

  // A thin, quiet grouping mark cannot be taken for the heavy decimal mark, even at a blur.
  const withLightMarks = (line: string): ReactNode[] =>
    line.split(groupMark).flatMap((digits, index) => [
      index > 0 && (
        <TextSpan key={index} style={[styles.groupMark, { color: theme.muted }]}>
          {groupMark}
        </TextSpan>
      ),
      digits,
    ]);

  const type = { lineHeight: fontSize * LINE_HEIGHT, letterSpacing: fontSize * NUMBER_TRACKING };
  return (
    <ScaledText
      testID={testID}
      size={fontSize}
      weight="heavy"
      color={color}
      style={[styles.number, type, { textAlign: align }, style]}
    >
      {lines.map((line, index) =>
        index === 0 ? (
          withLightMarks(line)
        ) : (
          <TextSpan key={index} style={styles.laterLine}>
            {LINE_BREAK}
            {withLightMarks(line)}
          </TextSpan>
        )
      )}
    </ScaledText>
  );
}

const onWeb = (style: object): TextStyle => (Platform.OS === 'web' ? style : {});

const styles = StyleSheet.create({
  number: onWeb({ whiteSpace: 'pre' }),
  laterLine: onWeb({ display: 'block' }),
  groupMark: { fontFamily: typeface.plain },
});
