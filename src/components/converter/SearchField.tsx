import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SMALLEST_TARGET } from '@/services/layout';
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

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { theme, fontScale } = useLook();
  return (
    <View style={[styles.field, { width: useContentWidth() }]}>
      <TextInput
        testID="currency-search"
        aria-label="Search by code, name or country"
        placeholder="Name or country"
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
    paddingLeft: GLYPH_SIZE + space.huge,
    paddingRight: space.small,
    fontFamily: typeface.plain,
    borderRadius: radius.large,
    borderWidth: stroke.medium,
  },
  icon: { position: 'absolute', left: space.large, pointerEvents: 'none' },
});
