import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { LINE_HEIGHT, NUMBER_TRACKING, type TextFit } from '@/services/layout';
import { typeface, useLook } from '@/theme';

import { ScaledText, TextSpan } from './ScaledText';

interface NumberTextProps extends TextFit {
  align?: 'left' | 'right';
  style?: StyleProp<TextStyle>;
  testID?: string;
}

// A browser breaks between blocks, so there a number that is selected or read gains no character.
const LINE_BREAK = Platform.OS === 'web' ? '' : '\n';

/** Thin and quiet, so that it cannot be taken for the heavy decimal mark, even at a blur. */
const GroupMark = memo(function GroupMark(): ReactElement {
  const { theme, numberFormat } = useLook();
  return (
    <TextSpan style={[styles.groupMark, { color: theme.muted }]}>{numberFormat.groupMark}</TextSpan>
  );
});

const Line = memo(function Line({ text, isFirst }: { text: string; isFirst: boolean }): ReactNode {
  const groups = text.split(useLook().numberFormat.groupMark);
  const parts = groups.flatMap((digits, index) => [index > 0 && <GroupMark key={index} />, digits]);
  if (isFirst) return parts;
  return (
    <TextSpan style={styles.laterLine}>
      {LINE_BREAK}
      {parts}
    </TextSpan>
  );
});

/** Heavy, evenly spaced text, broken exactly where it was fitted. */
export function NumberText(props: NumberTextProps): ReactElement {
  const { lines, fontSize, align, style, testID } = props;
  const type = { lineHeight: fontSize * LINE_HEIGHT, letterSpacing: fontSize * NUMBER_TRACKING };
  return (
    <ScaledText
      testID={testID}
      size={fontSize}
      weight="heavy"
      style={[styles.number, type, { textAlign: align }, style]}
    >
      {lines.map((line, index) => (
        <Line key={index} text={line} isFirst={index === 0} />
      ))}
    </ScaledText>
  );
}

const onWeb = (style: object): TextStyle => (Platform.OS === 'web' ? style : {});

const styles = StyleSheet.create({
  number: onWeb({ whiteSpace: 'pre' }),
  laterLine: onWeb({ display: 'block' }),
  groupMark: { fontFamily: typeface.plain },
});
