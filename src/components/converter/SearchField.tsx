import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { useContentWidth } from '@/hooks/useContentWidth';
import { innerWidth, SMALLEST_TARGET, widthInEm } from '@/services/layout';
import { GLYPH_SIZE, radius, space, stroke, typeface, typeSize, useLook } from '@/theme';

const HINT = 'Code, name or country';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { theme, fittedScale } = useLook();
  const width = useContentWidth();
  const fontSize = typeSize.body * fittedScale;
  const hintFits = widthInEm(HINT) * fontSize <= innerWidth(width, styles.input);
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
        allowFontScaling={false}
        cursorColor={theme.foreground}
        style={[
          styles.input,
          {
            color: theme.foreground,
            borderColor: theme.accent,
            fontSize,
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
    paddingLeft: GLYPH_SIZE + space.huge,
    paddingRight: space.small,
    fontFamily: typeface.plain,
    borderRadius: radius.large,
    borderWidth: stroke.medium,
  },
  icon: { position: 'absolute', left: space.large, pointerEvents: 'none' },
});
