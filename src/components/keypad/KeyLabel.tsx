import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import { labelSize, LINE_HEIGHT } from '@/services/layout';
import { space, useLook } from '@/theme';
import type { Size } from '@/types/geometry';

import type { KeySpec } from './keySpec';

interface KeyLabelProps {
  spec: KeySpec<unknown>;
  keySize: Size;
  color: string;
}

// Shares of the key's shorter side.
const USUAL = { base: 0.5, largest: 0.75 };
const SIGN = { base: 0.64, largest: 0.81 };
const CAPTION = { base: 0.25, largest: 0.32 };
const CAPTIONED_ICON = { base: 0.34, largest: 0.42 };

// Lexend draws these small and below the middle of the line.
const SMALL_SIGN = /[+−×÷=.,]/;
const SMALL_SIGN_LIFT = 0.08;

export function KeyLabel({ spec, keySize, color }: KeyLabelProps): ReactElement {
  const { symbol = '', icon, caption } = spec;
  const { fittedScale } = useLook();
  const sizeOf = ({ base, largest }: typeof USUAL): number =>
    Math.min(keySize.width, keySize.height) * Math.min(base * fittedScale, largest);
  const isSmallSign = SMALL_SIGN.test(symbol);
  const size = sizeOf(isSmallSign ? SIGN : USUAL);
  const lift = isSmallSign ? size * SMALL_SIGN_LIFT : 0;

  return (
    <>
      {icon && <Glyph icon={icon} color={color} size={caption ? sizeOf(CAPTIONED_ICON) : size} />}
      {caption && (
        <FittedWords
          size={labelSize(caption, keySize.width - space.tiny, sizeOf(CAPTION))}
          weight="heavy"
          color={color}
          style={[styles.line, styles.caption]}
        >
          {caption}
        </FittedWords>
      )}
      {symbol !== '' && (
        <FittedWords
          size={size}
          weight="heavy"
          color={color}
          style={[styles.line, { height: Math.ceil(size * LINE_HEIGHT), bottom: lift }]}
        >
          {symbol}
        </FittedWords>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the key, so that no glyph that overhangs is at the edge of its line.
  line: { alignSelf: 'stretch', textAlign: 'center' },
  // Nearer the middle, where a round key is widest.
  caption: { marginBottom: space.small },
});
