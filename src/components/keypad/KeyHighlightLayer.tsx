import { memo, useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

import { selectReducesMotion, useStore } from '@/store';
import { highlightOf, type Face } from '@/theme';
import type { HighlightLevel } from '@/types/settings';

export interface KeyHighlight {
  /** Lights the key until told otherwise. */
  readonly show: (isRefused: boolean) => void;
  /** Lights the key for the feedback duration. */
  readonly flash: (isRefused: boolean) => void;
  readonly hide: () => void;
}

interface RingProps {
  face: Face;
  level: HighlightLevel;
  borderRadius: number;
  isRefused: boolean;
}

interface KeyHighlightLayerProps extends Omit<RingProps, 'isRefused'> {
  ref: Ref<KeyHighlight>;
  testID: string;
}

interface Light {
  readonly opacity: 0 | 1;
  readonly isRefused: boolean;
  readonly fadeMs: number;
}

const FADING_SHARE = 0.25;

const FadingView = createCSSAnimatedComponent(View);

function createHighlight(setLight: (light: Light) => void): KeyHighlight & { stop: () => void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timer);
  let light: Light | undefined;

  function turn(opacity: 0 | 1, isRefused: boolean, fadeMs = 0): void {
    stop();
    if (light?.opacity === opacity && light.isRefused === isRefused) return;
    light = { opacity, isRefused, fadeMs };
    setLight(light);
  }

  return {
    stop,
    show: (isRefused) => turn(1, isRefused),
    hide: () => turn(0, false),
    flash(isRefused) {
      const state = useStore.getState();
      const { feedbackMs } = state.settings;
      const fadeMs = selectReducesMotion(state) ? 0 : feedbackMs * FADING_SHARE;
      turn(1, isRefused);
      timer = setTimeout(() => turn(0, isRefused, fadeMs), feedbackMs - fadeMs);
    },
  };
}

const Ring = memo(function Ring({ face, level, borderRadius, isRefused }: RingProps): ReactElement {
  const { ring, fill } = highlightOf(face, level);
  const shape = { borderRadius, borderWidth: ring, borderColor: face.ink };
  return (
    <View style={[styles.ring, shape, isRefused ? styles.refused : { backgroundColor: fill }]} />
  );
});

/** The ring and tint between a key's face and its label. The fade runs outside JavaScript. */
export function KeyHighlightLayer(props: KeyHighlightLayerProps): ReactElement | null {
  const { ref, testID, ...ring } = props;
  const [light, setLight] = useState<Light>();
  const [highlight] = useState(() => createHighlight(setLight));
  useImperativeHandle(ref, () => highlight, [highlight]);
  useEffect(() => highlight.stop, [highlight]);
  if (!light) return null;

  const { opacity, isRefused, fadeMs } = light;
  const fade = { transitionProperty: 'opacity' as const, transitionDuration: fadeMs };
  return (
    <FadingView testID={testID} style={[styles.layer, { opacity, ...fade }]}>
      <Ring {...ring} isRefused={isRefused} />
    </FadingView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ring: { flex: 1, borderStyle: 'solid' },
  refused: { borderStyle: 'dashed' },
});
