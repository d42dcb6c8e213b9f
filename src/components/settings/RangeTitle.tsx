import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaledText } from '@/components/ScaledText';
import { useContentWidth } from '@/hooks/useContentWidth';
import { widthInEm } from '@/services/layout';
import { space, typeSize, useLook } from '@/theme';

import { SteadyLine } from './SteadyLine';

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

/** For the range that changes the size of its own title. */
export function SteadyRangeTitle(props: RangeTitleProps): ReactElement {
  const texts = [`${props.title}: ${props.longestValue}`];
  return (
    <SteadyLine texts={texts} size="body" width={useContentWidth() - space.tiny}>
      <RangeTitle {...props} />
    </SteadyLine>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tiny },
});
