import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { useContentWidth } from '@/hooks/useContentWidth';
import { SMALLEST_DISPLAY_SIZE } from '@/services/layout';
import { radius, space, stroke, useLook } from '@/theme';

export function TextSizePreview(): ReactElement {
  const { theme } = useLook();
  const width = useContentWidth() - 2 * (space.medium + stroke.medium);
  return (
    <View style={[styles.preview, { borderColor: theme.accent }]}>
      <FittedNumber
        testID="fontScale-preview"
        text="123.4"
        rounded={false}
        width={width}
        baseSize={SMALLEST_DISPLAY_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.medium, borderRadius: radius.large, borderWidth: stroke.medium },
});
