import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { space } from '@/theme';

import { ActionButton } from './ActionButton';
import { ScaledText } from './ScaledText';

/** Shown in place of the navigator, once a screen has failed to draw. The store lives on. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { x, y, width } = useWindowLayout().safe;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: y + space.large, marginLeft: x, width }}
      contentContainerStyle={useColumnStyle(space.huge)}
    >
      <ScaledText role="heading" aria-level={1} size="heading" weight="heavy">
        Something went wrong
      </ScaledText>
      <ScaledText role="alert">
        This screen could not be shown. Your history and settings are safe.
      </ScaledText>
      <ActionButton
        testID="crash-recover"
        label="Back to the calculator"
        kind="primary"
        onPress={() => resetErrorBoundary()}
      />
    </ScrollView>
  );
}
