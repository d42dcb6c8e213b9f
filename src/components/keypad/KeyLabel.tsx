import type { ReactElement } from 'react';

import { Glyph } from '@/components/Glyph';
import { ScaledText } from '@/components/ScaledText';
import { labelSize } from '@/services/layout';
import { space, useLook } from '@/theme';
import type { Size } from '@/types/geometry';

import type { KeySpec } from './keySpec';

interface KeyLabelProps {
  spec: KeySpec<unknown>;
  keySize: Size;
  color: string;
}

// Shares of the key's shorter side.
const BASE_SHARE = 0.5;
const SMALL_SIGN_SHARE = 0.64;
const LARGEST_SHARE = 0.75;

// Lexend draws these small and below the middle of the line.
const SMALL_SIGN = /[+−×÷=.,]/;
const SMALL_SIGN_LIFT = 0.08;

export function KeyLabel({ spec, keySize, color }: KeyLabelProps): ReactElement {
  const { symbol, icon, caption } = spec;
  const { fittedScale } = useLook();
  const side = Math.min(keySize.width, keySize.height);
  const isSmallSign = SMALL_SIGN.test(symbol ?? '');
  const share = isSmallSign ? SMALL_SIGN_SHARE : BASE_SHARE;
  const size = side * Math.min(share * fittedScale, LARGEST_SHARE);

  return (
    <>
      {icon && <Glyph icon={icon} color={color} size={caption ? size * 0.65 : size} />}
      {caption && (
        <ScaledText
          size={labelSize(caption, keySize.width - space.medium, size * 0.45)}
          weight="heavy"
          color={color}
        >
          {caption}
        </ScaledText>
      )}
      {symbol && (
        <ScaledText
          size={size}
          weight="heavy"
          color={color}
          style={{ bottom: isSmallSign ? size * SMALL_SIGN_LIFT : 0 }}
        >
          {symbol}
        </ScaledText>
      )}
    </>
  );
}
