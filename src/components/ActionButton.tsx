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
  /** A square with its word under its icon, for where space is short. */
  isCompact?: boolean;
}

export function ActionButton({
  label,
  text = label,
  icon,
  isIconFilled,
  kind = 'plain',
  isCompact,
  style,
  ...props
}: ActionButtonProps): ReactElement {
  const { theme, fittedScale } = useLook();
  const face = faceOf(theme, kind);
  const compactSize = (word: string): number =>
    labelSize(word, SMALLEST_TARGET - space.tiny, typeSize.caption * Math.min(fittedScale, 1));

  return (
    <Touchable
      {...props}
      label={label}
      style={[styles.button, isCompact ? styles.compact : text && styles.wide, paint(face), style]}
    >
      {icon && <Glyph icon={icon} color={face.ink} isFilled={isIconFilled} />}
      {text && (
        <ScaledText
          size={isCompact ? compactSize(text) : 'body'}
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
  compact: { width: SMALLEST_TARGET },
  text: { flexShrink: 1, textAlign: 'center' },
});
