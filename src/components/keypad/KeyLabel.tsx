import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import { fitKeyLabel, LINE_HEIGHT } from '@/services/layout';
import { useLook } from '@/theme';
import type { Size } from '@/types/geometry';

import type { KeySpec } from './keySpec';

interface KeyLabelProps {
  spec: KeySpec<unknown>;
  keySize: Size;
  color: string;
}

export function KeyLabel({ spec, keySize, color }: KeyLabelProps): ReactElement {
  const { symbol, icon, caption } = spec;
  const { size, lift, captionSize } = fitKeyLabel(spec, keySize, useLook().fittedScale);

  return (
    <>
      {icon && <Glyph icon={icon} color={color} size={size} />}
      {caption && (
        <FittedWords size={captionSize} weight="heavy" color={color} style={styles.line}>
          {caption}
        </FittedWords>
      )}
      {symbol && (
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
});
