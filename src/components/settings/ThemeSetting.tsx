import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Choice } from '@/components/Choice';
import { ScaledText } from '@/components/ScaledText';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useStore } from '@/store';
import {
  faceOf,
  LookContext,
  paint,
  PALETTES,
  radius,
  space,
  stroke,
  typeSize,
  useLook,
  type Look,
  type Theme,
} from '@/theme';

import { cellStyle, ChoiceGrid } from './ChoiceGrid';
import { SETTING_TITLES } from './settingWords';

const ALL_THEMES = Object.values(PALETTES);
const SAMPLE_KEYS = [
  { symbol: '7', kind: 'plain' },
  { symbol: '+', kind: 'operator' },
  { symbol: '=', kind: 'primary' },
] as const;
const SAMPLE_SIZE = 36;

const Swatch = memo(function Swatch({ theme }: { theme: Theme }): ReactElement {
  return (
    <>
      <View style={styles.samples}>
        {SAMPLE_KEYS.map(({ symbol, kind }) => {
          const face = faceOf(theme, kind);
          return (
            <View key={kind} style={[styles.sample, kind !== 'plain' && styles.round, paint(face)]}>
              <ScaledText size={typeSize.body} weight="heavy" color={face.ink}>
                {symbol}
              </ScaledText>
            </View>
          );
        })}
      </View>
      <ScaledText weight="heavy" color={theme.foreground} style={styles.name}>
        {theme.name}
      </ScaledText>
    </>
  );
});

/** The look without its theme, so that a change of theme does not draw the swatches again. */
function useSwatchLook(): Look {
  const look = { ...useLook(), theme: PALETTES.high_contrast };
  const [kept, keep] = useState(look);
  if (!shallow(look, kept)) keep(look);
  return kept;
}

/** Each swatch is drawn in its own theme. */
export function ThemeSetting(): ReactElement {
  const chosen = useStore(({ settings }) => settings.themeId);
  const changeSetting = useStore((state) => state.changeSetting);
  const swatchLook = useSwatchLook();
  const columns = useColumnCount(
    ALL_THEMES.map(({ name }) => name),
    [2]
  );

  return (
    <ChoiceGrid title={SETTING_TITLES.themeId}>
      {ALL_THEMES.map((theme) => (
        <Choice
          key={theme.id}
          testID={`themeId-${theme.id}`}
          label={theme.name}
          hasSeveralTexts
          isChosen={theme.id === chosen}
          face={{ ...faceOf(theme, 'plain'), fill: theme.background }}
          onPress={() => changeSetting('themeId', theme.id)}
          style={[
            cellStyle(columns),
            theme.id === chosen && [styles.chosen, { borderColor: theme.accent }],
          ]}
        >
          <LookContext value={swatchLook}>
            <Swatch theme={theme} />
          </LookContext>
        </Choice>
      ))}
    </ChoiceGrid>
  );
}

const styles = StyleSheet.create({
  chosen: { borderWidth: stroke.thick, padding: space.small + stroke.thin - stroke.thick },
  samples: { flexDirection: 'row', gap: space.tiny },
  sample: {
    width: SAMPLE_SIZE,
    height: SAMPLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  round: { borderRadius: SAMPLE_SIZE / 2 },
  name: { textAlign: 'center' },
});
