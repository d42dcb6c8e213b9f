import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { labelSize, SMALLEST_TARGET } from '@/services/layout';
import { faceOf, paint, radius, space, typeSize, useLook } from '@/theme';

import { Glyph } from './Glyph';
import { ScaledText } from './ScaledText';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionButtonProps extends TouchableProps {
  /** The words on the button, if they are fewer than its spoken label; null for none. */
  text?: string | null;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  kind?: 'plain' | 'primary';
  /** In a row: an equal share of it or, where space is short, a square with its word underneath. */
  fit?: 'share' | 'square';
}

export function ActionButton({
  label,
  text = label,
  icon,
  isIconFilled,
  kind = 'plain',
  fit,
  style,
  ...props
}: ActionButtonProps): ReactElement {
  const { theme, fittedScale } = useLook();
  const face = faceOf(theme, kind);
  const isSquare = fit === 'square';
  const compactSize = (word: string): number =>
    labelSize(word, SMALLEST_TARGET - space.tiny, typeSize.caption * Math.min(fittedScale, 1));

  return (
    <Touchable
      {...props}
      label={label}
      style={[
        styles.button,
        !isSquare && text && styles.wide,
        fit && styles[fit],
        paint(face),
        style,
      ]}
    >
      {icon && <Glyph icon={icon} color={face.ink} isFilled={isIconFilled} />}
      {text && (
        <ScaledText
          size={isSquare ? compactSize(text) : 'body'}
          weight="heavy"
          color={face.ink}
          style={styles.text}
        >
          {text}
        </ScaledText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.large },
  wide: { flexDirection: 'row', gap: space.small, padding: space.small },
  share: { flex: 1 },
  square: { width: SMALLEST_TARGET },
  text: { flexShrink: 1, textAlign: 'center' },
});
