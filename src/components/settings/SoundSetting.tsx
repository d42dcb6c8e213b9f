import type { ReactElement } from 'react';

import { ScaledText } from '@/components/ScaledText';
import { useStore } from '@/store';
import { giveSample } from '@/store/feedback';
import { useLook } from '@/theme';
import { SOUND_KINDS } from '@/types/settings';

import { SegmentedSetting } from './SegmentedSetting';
import { ToggleSetting } from './ToggleSetting';

const playSample = (): void => giveSample('sound');

/** The switch for sounds and, while it is on, the choice of sound. */
export function SoundSetting(): ReactElement {
  const { theme } = useLook();
  const soundsOn = useStore(({ settings }) => settings.soundsOn);
  const lacksVoice = useStore(
    ({ settings, hasVoice }) => settings.soundKind === 'voice' && hasVoice === false
  );
  return (
    <>
      <ToggleSetting name="soundsOn" onTurnedOn={playSample} />
      {soundsOn && (
        <SegmentedSetting name="soundKind" options={SOUND_KINDS} onChosen={playSample} />
      )}
      {soundsOn && lacksVoice && (
        <ScaledText testID="no-voice" color={theme.warning}>
          This device has no voice that works offline, so keys are not spoken.
        </ScaledText>
      )}
    </>
  );
}
