import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { ScaledText } from '@/components/ScaledText';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { PROFILE_TITLES } from './settingWords';

export function ProfilesLink(): ReactElement {
  const navigation = useNavigation();
  const { theme } = useLook();
  const active = useStore(({ settings }) => PROFILE_TITLES[settings.activeProfile]);
  return (
    <Card
      testID="open-profiles"
      label={`Profiles, ${active} is active`}
      onPress={() => navigation.navigate('Profiles')}
    >
      <View style={styles.words}>
        <ScaledText weight="heavy">Profiles</ScaledText>
        <ScaledText size="caption">{active}</ScaledText>
      </View>
      <Glyph icon={ChevronRight} color={theme.foreground} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
