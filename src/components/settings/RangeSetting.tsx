import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import type { SettingRange } from '@/services/settings';
import { useStore } from '@/store';
import { space } from '@/theme';

import { RangeTitle, SteadyRangeTitle } from './RangeTitle';
import { SETTING_TITLES, valueInWords } from './settingWords';
import { SliderTrack } from './SliderTrack';

interface RangeSettingProps {
  name: 'fontScale' | 'feedbackMs';
  range: SettingRange;
}

const ARROW_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider, between − and + buttons for those who find dragging hard. */
export function RangeSetting({ name, range }: RangeSettingProps): ReactElement {
  const value = useStore(({ settings }) => settings[name]);
  const changeSetting = useStore((state) => state.changeSetting);
  const title = SETTING_TITLES[name];
  const Title = name === 'fontScale' ? SteadyRangeTitle : RangeTitle;
  // Zero is the widest digit.
  const longestValue = valueInWords(name, range.max).replace(/\d/g, '0');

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
      <Title title={title} value={valueInWords(name, value)} longestValue={longestValue} />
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
          <SliderTrack
            testID={`${name}-slider`}
            position={positionOf(value)}
            lastPosition={lastPosition}
            onMove={moveTo}
          />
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
});
