import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/FittedNumber';
import { useContentWidth } from '@/hooks/useContentWidth';
import { innerWidth } from '@/services/layout';
import { usePreviewedSetting } from '@/store/sliderPreview';
import { radius, space, stroke, typeSize, useLook } from '@/theme';

export function TextSizePreview(): ReactElement {
  const { theme, fontScale } = useLook();
  const previewScale = usePreviewedSetting('fontScale') / fontScale;
  const width = innerWidth(useContentWidth(), styles.preview);
  return (
    <View style={[styles.preview, { borderColor: theme.accent }]}>
      <FittedNumber
        testID="fontScale-preview"
        text="123.4"
        width={width}
        baseSize={2 * typeSize.heading * previewScale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.medium, borderRadius: radius.large, borderWidth: stroke.medium },
});
