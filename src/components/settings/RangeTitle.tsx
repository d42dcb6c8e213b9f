import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaledText } from '@/components/ScaledText';
import { widthInEm } from '@/services/layout';
import { space, typeSize, useLook } from '@/theme';

interface RangeTitleProps {
  title: string;
  value: string;
  /** Every value gets the room of this one, so that none wraps where another does not. */
  longestValue: string;
}

export function RangeTitle({ title, value, longestValue }: RangeTitleProps): ReactElement {
  const minWidth = widthInEm(longestValue) * typeSize.body * useLook().flowingScale;
  return (
    <View style={styles.words}>
      <ScaledText>{`${title}: `}</ScaledText>
      <ScaledText weight="heavy" style={{ minWidth }}>
        {value}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tiny },
});
