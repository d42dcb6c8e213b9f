import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GLYPH_SIZE, GLYPH_STROKE } from '@/theme';

interface GlyphProps {
  icon: LucideIcon;
  color: string;
  size?: number;
  isFilled?: boolean;
}

export const Glyph = memo(function Glyph(props: GlyphProps): ReactElement {
  const { icon: Icon, color, size = GLYPH_SIZE, isFilled } = props;
  return (
    <Icon
      color={color}
      fill={isFilled ? color : 'none'}
      size={size}
      strokeWidth={GLYPH_STROKE}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  // On the web an icon would otherwise shrink beside long text, and lie under a key's highlight.
  icon: { flexShrink: 0, position: 'relative' },
});
