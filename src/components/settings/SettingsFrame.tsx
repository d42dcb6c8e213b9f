import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { TitledScreen } from '@/components/TitledScreen';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useTabArea } from '@/hooks/useTabArea';
import { FONT_SCALE_RANGE } from '@/services/settings';
import { LookContext, space, useLook } from '@/theme';

import { ScaleLimit } from './SteadyLine';

// A browser would scroll to keep some line of text in place as it grows, and move all the rest.
const NO_WEB_ANCHORING = { overflowAnchor: 'none' } as ViewStyle;

interface SettingsFrameProps {
  /** Down to the text size controls. It must be as high at one text size as at any other. */
  top: ReactNode;
  children: ReactNode;
}

/** The scrolling page of settings, whose top does not move when the text size changes. */
export function SettingsFrame({ top, children }: SettingsFrameProps): ReactElement {
  const look = useLook();
  // While the rest fills the window, smaller text cannot shorten the page and pull the top down.
  const minHeight = useTabArea().height;
  return (
    // A larger title, which a phone's own text size can ask for, would make the header higher.
    <ScaleLimit limit={FONT_SCALE_RANGE.max}>
      <TitledScreen title="Settings">
        <LookContext value={look}>
          <ScrollView style={NO_WEB_ANCHORING} contentContainerStyle={useColumnStyle(space.large)}>
            <View>{top}</View>
            <View style={[styles.rest, { minHeight }]}>{children}</View>
          </ScrollView>
        </LookContext>
      </TitledScreen>
    </ScaleLimit>
  );
}

const styles = StyleSheet.create({ rest: { gap: space.large } });
