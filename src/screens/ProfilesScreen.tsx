import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ProfileChoice } from '@/components/settings/ProfileChoice';
import { TitledScreen } from '@/components/TitledScreen';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { space } from '@/theme';
import { ACCESS_PROFILES } from '@/types/settings';

export function ProfilesScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TitledScreen title="Profiles" onBack={navigation.goBack}>
      <ScrollView alwaysBounceVertical={false}>
        <View role="radiogroup" aria-label="Profiles" style={useColumnStyle(space.medium)}>
          {ACCESS_PROFILES.map((profile) => (
            <ProfileChoice key={profile} profile={profile} />
          ))}
        </View>
      </ScrollView>
    </TitledScreen>
  );
}
