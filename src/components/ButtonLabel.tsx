import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_HEIGHT, sizeWithin, widthInEm } from '@/services/layout';
import { space } from '@/theme';
import type { Size } from '@/types/geometry';

import { FittedWords } from './FittedWords';
import { Glyph } from './Glyph';

/** A button of a fixed size, and how its icon and word are set in it. */
export interface ButtonFit {
  readonly size: Size;
  readonly icon: 'beside' | 'above' | 'none';
  readonly fontSize: number;
}

const SMALLEST_ICON = 24;
const ICON_EM = 1.3;
/** The icon gives way before the word is smaller than this. */
const SMALLEST_WORD = 15;
/** How near to the button's outer edge its label may come. */
const MARGIN = space.tiny;

/** One setting for buttons that stand together. Words grow as far as the longest has room. */
export function fitButtons(words: readonly string[], size: Size, wantedSize: number): ButtonFit {
  const em = Math.max(...words.map((word) => widthInEm(word)));
  const [width, height] = [size.width - 2 * MARGIN, size.height - 2 * MARGIN];
  const rowWidth = width - 2 * styles.row.gap;
  const beside = Math.min(rowWidth / (em + ICON_EM), height / ICON_EM);
  const above = Math.min(width / em, (height - SMALLEST_ICON) / LINE_HEIGHT);
  if (Math.max(beside, above) < SMALLEST_WORD) {
    return {
      size,
      icon: 'none',
      fontSize: sizeWithin(wantedSize, width / em, height),
    };
  }
  return beside < Math.min(Math.round(wantedSize), above)
    ? { size, icon: 'above', fontSize: sizeWithin(wantedSize, above) }
    : { size, icon: 'beside', fontSize: sizeWithin(wantedSize, beside) };
}

interface ButtonLabelProps {
  icon: LucideIcon;
  word: string;
  color: string;
  fit: ButtonFit;
}

export function ButtonLabel({ icon, word, color, fit }: ButtonLabelProps): ReactElement {
  const isRow = fit.icon === 'beside';
  return (
    <View style={[styles.label, isRow && styles.row]}>
      {fit.icon !== 'none' && (
        <Glyph icon={icon} color={color} size={isRow ? fit.fontSize * ICON_EM : SMALLEST_ICON} />
      )}
      <FittedWords size={fit.fontSize} weight="heavy" color={color}>
        {word}
      </FittedWords>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: space.small },
});
