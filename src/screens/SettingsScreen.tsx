import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { SectionTitle } from '@/components/SectionTitle';
import { ProfilesLink } from '@/components/settings/ProfilesLink';
import { RangeSetting } from '@/components/settings/RangeSetting';
import { RatesSetting } from '@/components/settings/RatesSetting';
import { SegmentedSetting } from '@/components/settings/SegmentedSetting';
import { SoundSetting } from '@/components/settings/SoundSetting';
import { TextSizePreview } from '@/components/settings/TextSizePreview';
import { ThemeSetting } from '@/components/settings/ThemeSetting';
import { ToggleSetting } from '@/components/settings/ToggleSetting';
import { TitledScreen } from '@/components/TitledScreen';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { FEEDBACK_MS_RANGE, FONT_SCALE_RANGE } from '@/services/settings';
import { useStore } from '@/store';
import { giveSample } from '@/store/feedback';
import { space } from '@/theme';
import {
  HAPTIC_LEVELS,
  HIGHLIGHT_LEVELS,
  LONG_PRESS_SPEEDS,
  REPEAT_GUARDS_MS,
} from '@/types/settings';

export function SettingsScreen(): ReactElement {
  const askToClearHistory = useStore((state) => state.askToClearHistory);
  const askToResetSettings = useStore((state) => state.askToResetSettings);
  return (
    <TitledScreen title="Settings">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={useColumnStyle(space.large)}>
        {/* First, so that no text above its buttons can grow and move them from under the finger. */}
        <RangeSetting name="fontScale" range={FONT_SCALE_RANGE} />
        <TextSizePreview />
        <ProfilesLink />

        <SectionTitle title="Appearance" />
        <ThemeSetting />
        <SegmentedSetting name="highlightIntensity" options={HIGHLIGHT_LEVELS} />
        <ToggleSetting name="simplifiedUi" hint="Hides the calculator's History and Copy buttons" />
        <ToggleSetting name="twoDecimals" hint="Shows answers to two places, such as ≈18.68" />

        <SectionTitle title="Sensory" />
        <SegmentedSetting
          name="haptics"
          options={HAPTIC_LEVELS}
          onChosen={() => giveSample('haptics')}
        />
        <SoundSetting />
        <ToggleSetting name="reduceMotion" />
        <RangeSetting name="feedbackMs" range={FEEDBACK_MS_RANGE} />

        <SectionTitle title="Safety" />
        <ToggleSetting name="confirmClear" />
        <ToggleSetting name="confirmSwap" />
        <SegmentedSetting name="longPress" options={LONG_PRESS_SPEEDS} />
        <SegmentedSetting name="repeatGuardMs" options={REPEAT_GUARDS_MS} />

        <SectionTitle title="Currencies" />
        <RatesSetting />

        <SectionTitle title="Data" />
        <ActionButton
          testID="settings-clear-history"
          label="Clear history"
          icon={Trash}
          onPress={askToClearHistory}
        />
        <ActionButton
          testID="settings-reset"
          label="Reset settings"
          icon={RotateCcw}
          onPress={askToResetSettings}
        />
      </ScrollView>
    </TitledScreen>
  );
}
