import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { LINE_HEIGHT, NUMBER_TRACKING, type NumberFit } from '@/services/layout';
import { typeface, useLook } from '@/theme';

import { ScaledText, TextSpan } from './ScaledText';

interface NumberTextProps extends NumberFit {
  align?: 'left' | 'right';
  color?: string;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

// A browser breaks between blocks, so there a number that is selected or read gains no character.
const LINE_BREAK = Platform.OS === 'web' ? '' : '\n';

function typeAt(fontSize: number): TextStyle {
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    letterSpacing: fontSize * NUMBER_TRACKING,
  };
}

/** Its group marks are thin and quiet, so that none is taken for the decimal mark, even at a blur. */
const GroupedDigits = memo(function GroupedDigits({
  text,
  color,
}: {
  text: string;
  color?: string;
}): ReactNode {
  const { theme, numberFormat } = useLook();
  return text.split(numberFormat.groupMark).flatMap((digits, index) => [
    index > 0 && (
      <TextSpan key={index} style={[styles.groupMark, { color: color ?? theme.muted }]}>
        {numberFormat.groupMark}
      </TextSpan>
    ),
    digits,
  ]);
});

/** Heavy, evenly spaced text, broken exactly where it was fitted. */
export function NumberText(props: NumberTextProps): ReactElement {
  const { lines, fontSize, decimalsSize = fontSize, align, color, style, testID } = props;
  const { groupMark } = useLook().numberFormat;
  // A break belongs to the line before it, to which Android would otherwise give the next one's height.
  const [first, ...later] = lines.map((line, index) => {
    const text = index < lines.length - 1 ? line + LINE_BREAK : line;
    return text.includes(groupMark) ? (
      <GroupedDigits key={index} text={text} color={color} />
    ) : (
      text
    );
  });
  return (
    <ScaledText
      testID={testID}
      size={fontSize}
      weight="heavy"
      color={color}
      endStyle={later.length > 0 ? typeAt(decimalsSize) : undefined}
      style={[styles.number, typeAt(fontSize), { textAlign: align }, style]}
    >
      {first}
      {later.map((line, index) => (
        <TextSpan key={index} style={[styles.laterLine, typeAt(decimalsSize)]}>
          {line}
        </TextSpan>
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
