import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ButtonFit } from '@/services/layout';
import { faceOf, paint, radius, space, useLook } from '@/theme';

import { FittedWords } from './FittedWords';
import { Glyph } from './Glyph';
import { ScaledText } from './ScaledText';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionButtonProps extends TouchableProps {
  /** The words on the button, if they are fewer than its spoken label; null for none. */
  text?: string | null;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  kind?: 'plain' | 'primary';
  /** For a button whose size is fixed. Any other grows with its words. */
  fit?: ButtonFit;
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
  const face = faceOf(useLook().theme, kind);
  const type = { weight: 'heavy', color: face.ink } as const;
  const shape = fit
    ? [fit.size, !fit.isStacked && styles.row]
    : text
      ? [styles.row, styles.padded]
      : null;

  return (
    <Touchable {...props} label={label} style={[styles.button, shape, paint(face), style]}>
      {icon && <Glyph icon={icon} color={face.ink} size={fit?.iconSize} isFilled={isIconFilled} />}
      {text &&
        (fit ? (
          <FittedWords {...type} size={fit.fontSize}>
            {text}
          </FittedWords>
        ) : (
          <ScaledText {...type} style={styles.text}>
            {text}
          </ScaledText>
        ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.large },
  row: { flexDirection: 'row', gap: space.small },
  padded: { padding: space.small },
  text: { flexShrink: 1, textAlign: 'center' },
});
