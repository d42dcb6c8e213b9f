import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { useContentWidth } from '@/hooks/useContentWidth';
import { usePreviewedSetting } from '@/store/sliderPreview';
import { radius, space, stroke, typeSize, useLook } from '@/theme';

export function TextSizePreview(): ReactElement {
  const { theme, fontScale } = useLook();
  const previewScale = usePreviewedSetting('fontScale') / fontScale;
  const width = useContentWidth() - 2 * (space.medium + stroke.medium);
  return (
    <View style={[styles.preview, { borderColor: theme.accent }]}>
      <FittedNumber
        testID="fontScale-preview"
        text="123.4"
        rounded={false}
        width={width}
        baseSize={2 * typeSize.heading * previewScale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.medium, borderRadius: radius.large, borderWidth: stroke.medium },
});
