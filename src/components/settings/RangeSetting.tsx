import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ScaledText } from '@/components/ScaledText';
import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import { SMALLEST_TARGET } from '@/services/layout';
import type { SettingRange } from '@/services/settings';
import { useStore } from '@/store';
import { space, useLook } from '@/theme';

import { SETTING_TITLES, valueInWords } from './settingWords';

interface RangeSettingProps {
  name: 'fontScale' | 'feedbackMs';
  range: SettingRange;
}

const THUMB_SIZE = 32;
const ARROW_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Props of the library's web slider, which its types leave out.
const WEB_SLIDER = {
  thumbSize: THUMB_SIZE,
  thumbStyle: { marginVertical: (SMALLEST_TARGET - THUMB_SIZE) / 2 },
  trackHeight: space.small,
};

/** A slider, between − and + buttons for those who find dragging hard. */
export function RangeSetting({ name, range }: RangeSettingProps): ReactElement {
  const { theme } = useLook();
  const value = useStore(({ settings }) => settings[name]);
  const changeSetting = useStore((state) => state.changeSetting);
  const title = SETTING_TITLES[name];

  // Screen readers take only whole numbers, so the slider counts steps.
  const positionOf = (amount: number): number => Math.round((amount - range.min) / range.step);
  const lastPosition = positionOf(range.max);

  function moveTo(position: number): number {
    const steps = Math.max(0, Math.min(lastPosition, position));
    const next = Number((range.min + steps * range.step).toFixed(2));
    changeSetting(name, next);
    return next;
  }

  const step = (by: number): number => moveTo(positionOf(useStore.getState().settings[name]) + by);
  const stepAndSay = (by: number): void =>
    announce(announcements.settingValue(valueInWords(name, step(by))));

  function onKeyDown(event: KeyboardEvent): void {
    const by = ARROW_STEPS[event.key];
    if (!by) return;
    event.preventDefault();
    step(by);
  }

  return (
    <View style={styles.field}>
      <ScaledText>
        {title}: <ScaledText weight="heavy">{valueInWords(name, value)}</ScaledText>
      </ScaledText>
      <View style={styles.controls}>
        <ActionButton
          testID={`${name}-down`}
          label={`Decrease ${title.toLowerCase()}`}
          text={null}
          icon={Minus}
          onPress={() => stepAndSay(-1)}
        />
        <View
          {...{ onKeyDown }}
          accessible
          tabIndex={0}
          accessibilityRole="adjustable"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={lastPosition}
          aria-valuenow={positionOf(value)}
          aria-valuetext={valueInWords(name, value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.slider}
        >
          <View aria-hidden>
            <Slider
              {...WEB_SLIDER}
              testID={`${name}-slider`}
              tapToSeek
              step={1}
              // From 1, since the library takes a value of 0 for no value.
              minimumValue={1}
              maximumValue={lastPosition + 1}
              value={positionOf(value) + 1}
              onValueChange={(position) => moveTo(position - 1)}
              onSlidingComplete={(position) => moveTo(position - 1)}
              minimumTrackTintColor={theme.accent}
              maximumTrackTintColor={theme.edge}
              thumbTintColor={theme.accent}
              style={styles.track}
            />
          </View>
        </View>
        <ActionButton
          testID={`${name}-up`}
          label={`Increase ${title.toLowerCase()}`}
          text={null}
          icon={Plus}
          onPress={() => stepAndSay(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  controls: { flexDirection: 'row', gap: space.medium },
  slider: { flex: 1 },
  track: { height: SMALLEST_TARGET },
});
