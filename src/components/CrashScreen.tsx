import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';

import { useColumnStyle } from '@/hooks/useColumnStyle';
import { space } from '@/theme';

import { ActionButton } from './ActionButton';
import { ScaledText } from './ScaledText';
import { TitledScreen } from './TitledScreen';

/** Shown in place of a screen that failed to draw. The store lives on beneath it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <TitledScreen title="Something went wrong">
      <ScrollView contentContainerStyle={useColumnStyle(space.huge)}>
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
    </TitledScreen>
  );
}
