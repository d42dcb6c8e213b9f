import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Choice } from '@/components/Choice';
import { ScaledText } from '@/components/ScaledText';
import { valuesOfProfile, type Preferences } from '@/services/settings';
import { useStore } from '@/store';
import { faceOf, space, useLook } from '@/theme';
import type { AccessProfile } from '@/types/settings';

import { PROFILE_TITLES, summarise } from './settingWords';

/** A change marks the profile Custom while the rest of the profile's values are still in use. */
function selectAboutCustom({ settings, customSettings }: Preferences): string {
  const isMixed =
    settings.activeProfile === 'custom' &&
    !shallow(settings, { ...customSettings, activeProfile: 'custom' });
  return isMixed
    ? 'Part of a profile is still in use. Tap to return to your own settings'
    : 'Your own settings';
}

export function ProfileChoice({ profile }: { profile: AccessProfile }): ReactElement {
  const isChosen = useStore(({ settings }) => settings.activeProfile === profile);
  const values = useStore(({ customSettings }) => valuesOfProfile(profile, customSettings));
  const about = useStore((state) => profile === 'custom' && selectAboutCustom(state));
  const applyProfile = useStore((state) => state.applyProfile);
  const face = faceOf(useLook().theme, isChosen ? 'primary' : 'plain');
  const summary = [...(about ? [about] : []), ...summarise(values)];

  return (
    <Choice
      testID={`profile-${profile}`}
      label={[PROFILE_TITLES[profile], ...summary].join('. ')}
      hasSeveralTexts
      isChosen={isChosen}
      face={face}
      onPress={() => applyProfile(profile)}
      style={styles.card}
    >
      <View style={styles.words}>
        <ScaledText size="heading" weight="heavy" color={face.ink}>
          {PROFILE_TITLES[profile]}
        </ScaledText>
        <ScaledText size="caption" color={face.ink}>
          {summary.join('\n')}
        </ScaledText>
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.medium,
    padding: space.medium,
  },
  words: { flex: 1, gap: space.tiny },
});
