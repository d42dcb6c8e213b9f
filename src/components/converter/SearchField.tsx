import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SMALLEST_TARGET, widthInEm } from '@/services/layout';
import {
  GLYPH_SIZE,
  radius,
  space,
  stroke,
  SYSTEM_SCALE_CAP,
  typeface,
  typeSize,
  useLook,
} from '@/theme';

const HINT = 'Code, name or country';
const TEXT_INSET = GLYPH_SIZE + space.huge;
const BESIDE_TEXT = TEXT_INSET + space.small + 2 * stroke.medium;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { theme, fontScale, fittedScale } = useLook();
  const width = useContentWidth();
  const hintFits = widthInEm(HINT) * typeSize.body * fittedScale <= width - BESIDE_TEXT;
  return (
    <View style={[styles.field, { width }]}>
      <TextInput
        testID="currency-search"
        aria-label="Search by code, name or country"
        placeholder={hintFits ? HINT : 'Search'}
        placeholderTextColor={theme.muted}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={theme.isLight ? 'light' : 'dark'}
        maxFontSizeMultiplier={SYSTEM_SCALE_CAP.fitted}
        cursorColor={theme.foreground}
        style={[
          styles.input,
          {
            color: theme.foreground,
            borderColor: theme.accent,
            fontSize: typeSize.body * fontScale,
          },
        ]}
      />
      <View style={styles.icon}>
        <Glyph icon={Search} color={theme.foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', justifyContent: 'center', marginBottom: space.tiny },
  input: {
    minHeight: SMALLEST_TARGET,
    paddingLeft: TEXT_INSET,
    paddingRight: space.small,
    fontFamily: typeface.plain,
    borderRadius: radius.large,
    borderWidth: stroke.medium,
  },
  icon: { position: 'absolute', left: space.large, pointerEvents: 'none' },
});
