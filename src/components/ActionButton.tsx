import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { faceOf, paint, radius, space, useLook } from '@/theme';

import { ButtonLabel, type ButtonFit } from './ButtonLabel';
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
  const shape = fit?.size ?? (text ? styles.row : null);

  return (
    <Touchable {...props} label={label} style={[styles.button, shape, paint(face), style]}>
      {fit && icon && text ? (
        <ButtonLabel icon={icon} word={text} color={face.ink} fit={fit} />
      ) : (
        <>
          {icon && <Glyph icon={icon} color={face.ink} isFilled={isIconFilled} />}
          {text && (
            <ScaledText weight="heavy" color={face.ink} style={styles.text}>
              {text}
            </ScaledText>
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.large },
  row: { flexDirection: 'row', gap: space.small, padding: space.small },
  text: { flexShrink: 1, textAlign: 'center' },
});
