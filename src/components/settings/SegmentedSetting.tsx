import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Choice } from '@/components/Choice';
import { ScaledText } from '@/components/ScaledText';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useStore } from '@/store';
import { faceOf, useLook } from '@/theme';
import type { Settings } from '@/types/settings';

import { cellStyle, ChoiceGrid } from './ChoiceGrid';
import { SETTING_TITLES, valueInWords } from './settingWords';

type SegmentedName = 'highlightIntensity' | 'haptics' | 'soundKind' | 'longPress' | 'repeatGuardMs';

interface SegmentedSettingProps<Name extends SegmentedName> {
  name: Name;
  options: readonly Settings[Name][];
  onChosen?: () => void;
}

export function SegmentedSetting<Name extends SegmentedName>({
  name,
  options,
  onChosen,
}: SegmentedSettingProps<Name>): ReactElement {
  const { theme } = useLook();
  const chosen = useStore(({ settings }) => settings[name]);
  const changeSetting = useStore((state) => state.changeSetting);
  const wordsFor = (option: Settings[Name]): string => valueInWords(name, option);
  const evenSplits = [options.length, options.length / 2].filter(Number.isInteger);
  const columns = useColumnCount(options.map(wordsFor), evenSplits);

  function choose(option: Settings[Name]): void {
    changeSetting(name, option);
    onChosen?.();
  }

  return (
    <ChoiceGrid title={SETTING_TITLES[name]}>
      {options.map((option) => {
        const face = faceOf(theme, option === chosen ? 'primary' : 'plain');
        return (
          <Choice
            key={option}
            testID={`${name}-${option}`}
            label={`${wordsFor(option)}, ${SETTING_TITLES[name]}`}
            isChosen={option === chosen}
            face={face}
            onPress={() => choose(option)}
            style={cellStyle(columns)}
          >
            <ScaledText weight="heavy" color={face.ink} style={styles.centred}>
              {wordsFor(option)}
            </ScaledText>
          </Choice>
        );
      })}
    </ChoiceGrid>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
