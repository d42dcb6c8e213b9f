import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ScaledText } from '@/components/ScaledText';
import { useStore } from '@/store';
import { faceOf, paint, radius, space, useLook } from '@/theme';

import { SETTING_TITLES, valueInWords } from './settingWords';

interface ToggleSettingProps {
  name:
    'soundsOn' | 'reduceMotion' | 'confirmClear' | 'confirmSwap' | 'simplifiedUi' | 'twoDecimals';
  hint?: string;
  onTurnedOn?: () => void;
}

export function ToggleSetting({ name, hint, onTurnedOn }: ToggleSettingProps): ReactElement {
  const { theme } = useLook();
  const isOn = useStore(({ settings }) => settings[name]);
  const changeSetting = useStore((state) => state.changeSetting);
  const track = faceOf(theme, isOn ? 'primary' : 'plain');

  function flip(): void {
    changeSetting(name, !isOn);
    if (!isOn) onTurnedOn?.();
  }

  return (
    <Card
      testID={name}
      role="switch"
      aria-checked={isOn}
      label={SETTING_TITLES[name]}
      accessibilityHint={hint}
      onPress={flip}
    >
      <View style={styles.words}>
        <ScaledText>{SETTING_TITLES[name]}</ScaledText>
        {hint && (
          <ScaledText size="caption" color={theme.muted}>
            {hint}
          </ScaledText>
        )}
      </View>
      <View style={styles.state}>
        <View style={[styles.track, isOn && styles.trackOn, paint(track)]}>
          <View style={[styles.thumb, { backgroundColor: track.ink }]} />
        </View>
        <ScaledText size="caption" weight="heavy">
          {valueInWords(name, isOn)}
        </ScaledText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  state: { alignItems: 'center' },
  track: {
    width: 60,
    height: 34,
    justifyContent: 'center',
    paddingHorizontal: space.tiny,
    borderRadius: radius.huge,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.medium },
});
