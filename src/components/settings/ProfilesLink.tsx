import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Glyph } from '@/components/Glyph';
import { ScaledText } from '@/components/ScaledText';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useStore } from '@/store';
import { GLYPH_SIZE, space, stroke, useLook } from '@/theme';

import { PROFILE_TITLES } from './settingWords';
import { SteadyLine } from './SteadyLine';

const BESIDE_WORDS = GLYPH_SIZE + 3 * space.medium + 2 * stroke.thin;

export function ProfilesLink(): ReactElement {
  const navigation = useNavigation();
  const { theme } = useLook();
  const active = useStore(({ settings }) => PROFILE_TITLES[settings.activeProfile]);
  const width = useContentWidth() - BESIDE_WORDS;
  return (
    <Card
      testID="open-profiles"
      label={`Profiles, ${active} is active`}
      onPress={() => navigation.navigate('Profiles')}
      style={styles.card}
    >
      <View style={styles.words}>
        <SteadyLine texts={['Profiles']} size="body" width={width}>
          <ScaledText weight="heavy">Profiles</ScaledText>
        </SteadyLine>
        <SteadyLine texts={Object.values(PROFILE_TITLES)} size="caption" width={width}>
          <ScaledText size="caption">{active}</ScaledText>
        </SteadyLine>
      </View>
      <Glyph icon={ChevronRight} color={theme.foreground} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.tiny }, words: { flex: 1 } });
