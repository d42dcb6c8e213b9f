import Globe from 'lucide-react-native/icons/globe';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Glyph } from '@/components/Glyph';
import { FLAG_ART } from '@/services/currencies/flagArt';
import { innerSize } from '@/services/layout';
import { radius, stroke, useLook } from '@/theme';

/** With its frame. */
export const FLAG_SIZE = { width: 61, height: 42 } as const;

export const Flag = memo(function Flag({ flag }: { flag: string }): ReactElement {
  const { theme } = useLook();
  const art = FLAG_ART[flag];
  return (
    <View aria-hidden style={[styles.frame, { borderColor: theme.edge }]}>
      {art ? (
        <SvgXml xml={art} {...innerSize(FLAG_SIZE, styles.frame)} />
      ) : (
        <Glyph icon={Globe} color={theme.foreground} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    ...FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: stroke.thin,
  },
});
