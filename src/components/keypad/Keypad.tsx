import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useHands } from '@/hooks/useHands';
import { useHardwareKeyboard } from '@/hooks/useHardwareKeyboard';
import { useKeypadTouches } from '@/hooks/useKeypadTouches';
import type { KeypadLayout } from '@/services/layout';
import { useStore } from '@/store';
import { showRefusal } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import { useLook } from '@/theme';

import { Key } from './Key';
import { createKeypadController } from './keypadController';
import { createKeypadKeyboard } from './keypadKeyboard';
import type { KeyRows } from './keySpec';

interface KeypadProps<Action> {
  rows: KeyRows<Action>;
  actions: KeypadActions<Action>;
  layout: KeypadLayout;
  testIDPrefix: string;
}

// The keypad holds every touch, so that neither a key's own Pressable, a scroll view nor a
// browser's long-press menu takes one from the press tracker.
const HOLD_TOUCHES = {
  onStartShouldSetResponderCapture: () => true,
  onResponderGrant: () => true,
  onResponderTerminationRequest: () => false,
  onContextMenu: (event: Event) => event.preventDefault(),
};

function KeypadView<Action>(props: KeypadProps<Action>): ReactElement {
  const { rows, actions, layout, testIDPrefix } = props;
  const { gap } = layout;
  const { numberFormat } = useLook();
  const level = useStore(({ settings }) => settings.highlightIntensity);
  const isBehindDialog = useStore(({ question }) => question !== null);
  const isInView = useIsFocused();
  const isActive = isInView && !isBehindDialog;
  const view = useRef<View>(null);
  const hands = useHands();
  const controller = useMemo(() => createKeypadController(actions, hands), [actions, hands]);
  const keyboard = useMemo(
    () => createKeypadKeyboard({ rows, actions, controller, format: numberFormat }),
    [rows, actions, controller, numberFormat]
  );

  useKeypadTouches(isActive, controller, { view, rows, gap });
  useHardwareKeyboard(isActive, keyboard);
  useEffect(() => (isInView ? () => showRefusal(null) : undefined), [isInView]);

  return (
    <View {...HOLD_TOUCHES} ref={view} collapsable={false} style={[styles.keypad, { gap }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((spec, column) =>
            !spec ? (
              <View key={`empty-${column}`} style={layout.key} />
            ) : (
              <Key
                key={spec.name}
                spec={spec}
                controller={controller}
                size={layout.key}
                level={level}
                testID={testIDPrefix + spec.name}
              />
            )
          )}
        </View>
      ))}
    </View>
  );
}

export const Keypad = memo(KeypadView) as typeof KeypadView;

const styles = StyleSheet.create({
  // For the web, where a drifting finger would otherwise start a scroll or a zoom.
  keypad: { touchAction: 'none' } as ViewStyle,
  row: { flexDirection: 'row' },
});
