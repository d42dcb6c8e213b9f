import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { THUMB_SIZE, useTrackTouches, type Track } from '@/hooks/useTrackTouches';
import { SMALLEST_TARGET } from '@/services/layout';
import { radius, space, useLook } from '@/theme';

// Props of the library's web slider, which its types leave out.
const WEB_SLIDER = {
  thumbStyle: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    marginVertical: (SMALLEST_TARGET - THUMB_SIZE) / 2,
  },
  trackHeight: space.small,
};
// A browser may scroll from here, but leaves a sideways drag to the slider.
const WEB_PANNING = { touchAction: 'pan-y pinch-zoom' } as ViewStyle;

/**
 * The part of a slider that is for fingers and mice. The library's slider only draws: on the web
 * and on an iPhone it would follow a finger that has come to scroll.
 */
export function SliderTrack({ testID, ...track }: Track & { testID: string }): ReactElement {
  const { theme } = useLook();
  const { dragProps, tap } = useTrackTouches(track);
  return (
    <View {...dragProps} aria-hidden>
      <Touchable
        testID={testID}
        label=""
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={tap}
        style={[styles.track, WEB_PANNING]}
      >
        <View style={styles.picture}>
          <Slider
            {...WEB_SLIDER}
            thumbSize={THUMB_SIZE}
            step={1}
            // From 1, since the library takes a value of 0 for no value.
            minimumValue={1}
            maximumValue={track.lastPosition + 1}
            value={track.position + 1}
            minimumTrackTintColor={theme.accent}
            maximumTrackTintColor={theme.edge}
            thumbTintColor={theme.accent}
            style={styles.track}
          />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SMALLEST_TARGET, borderRadius: radius.large },
  picture: { pointerEvents: 'none' },
});
