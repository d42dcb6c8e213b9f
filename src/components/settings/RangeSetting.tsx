import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { announcements } from '@/services/announcements';
import { announce } from '@/services/feedback';
import type { SettingRange } from '@/services/settings';
import { useStore } from '@/store';
import { previewSetting, usePreviewedSetting, type RangeName } from '@/store/sliderPreview';
import { space } from '@/theme';

import { RangeTitle } from './RangeTitle';
import { SETTING_TITLES, valueInWords } from './settingWords';
import { StepSlider } from './StepSlider';

interface RangeSettingProps {
  name: RangeName;
  range: SettingRange;
}

/** A slider, between − and + buttons for those who find dragging hard. */
export function RangeSetting({ name, range }: RangeSettingProps): ReactElement {
  const value = usePreviewedSetting(name);
  const changeSetting = useStore((state) => state.changeSetting);
  const title = SETTING_TITLES[name];
  // Zero is the widest digit.
  const longestValue = valueInWords(name, range.max).replace(/\d/g, '0');

  const positionOf = (amount: number): number => Math.round((amount - range.min) / range.step);
  const lastPosition = positionOf(range.max);

  function valueAt(position: number): number {
    const steps = Math.max(0, Math.min(lastPosition, position));
    return Number((range.min + steps * range.step).toFixed(2));
  }

  function stepAndSay(steps: number): void {
    const next = valueAt(positionOf(useStore.getState().settings[name]) + steps);
    changeSetting(name, next);
    announce(announcements.settingValue(valueInWords(name, next)));
  }

  // The text size changes its own title, which must not move the controls under the finger.
  const isTitleBelow = name === 'fontScale';
  const titleLine = (
    <RangeTitle title={title} value={valueInWords(name, value)} longestValue={longestValue} />
  );

  return (
    <View style={styles.field}>
      {!isTitleBelow && titleLine}
      <View style={styles.controls}>
        <ActionButton
          testID={`${name}-down`}
          label={`Decrease ${title.toLowerCase()}`}
          text={null}
          icon={Minus}
          onPress={() => stepAndSay(-1)}
        />
        <StepSlider
          testID={`${name}-slider`}
          label={title}
          valueInWords={valueInWords(name, value)}
          position={positionOf(value)}
          lastPosition={lastPosition}
          onPreview={(position) =>
            previewSetting(name, position === null ? undefined : valueAt(position))
          }
          onChange={(position) => changeSetting(name, valueAt(position))}
        />
        <ActionButton
          testID={`${name}-up`}
          label={`Increase ${title.toLowerCase()}`}
          text={null}
          icon={Plus}
          onPress={() => stepAndSay(1)}
        />
      </View>
      {isTitleBelow && titleLine}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  controls: { flexDirection: 'row', gap: space.medium },
});
