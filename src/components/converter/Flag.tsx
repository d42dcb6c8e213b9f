import Globe from 'lucide-react-native/icons/globe';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Glyph } from '@/components/Glyph';
import { FLAG_ART } from '@/services/currencies/flagArt';
import { FLAG_SIZE } from '@/services/layout';
import { radius, stroke, useLook } from '@/theme';

const WIDTH = FLAG_SIZE.width - 2 * stroke.thin;
const HEIGHT = FLAG_SIZE.height - 2 * stroke.thin;

export const Flag = memo(function Flag({ flag }: { flag: string }): ReactElement {
  const { theme } = useLook();
  const art = FLAG_ART[flag];
  return (
    <View aria-hidden style={[styles.frame, { borderColor: theme.edge }]}>
      {art ? (
        <SvgXml xml={art} width={WIDTH} height={HEIGHT} />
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
