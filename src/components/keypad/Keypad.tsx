import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useHardwareKeyboard } from '@/hooks/useHardwareKeyboard';
import { mustScroll, type KeypadLayout } from '@/services/layout';
import { activeKeypads, type Control } from '@/services/press';
import { useStore } from '@/store';
import { showRefusal } from '@/store/feedback';
import type { KeypadActions } from '@/store/keypadActions';
import { withTypingRules } from '@/store/typing';
import { useLook } from '@/theme';

import { Key } from './Key';
import { createKeypadKeyboard } from './keypadKeyboard';
import type { KeyRows } from './keySpec';

interface KeypadProps<Action> {
  rows: KeyRows<Action>;
  actions: KeypadActions<Action>;
  layout: KeypadLayout;
  testIDPrefix: string;
}

function KeypadView<Action>(props: KeypadProps<Action>): ReactElement {
  const { rows, layout, testIDPrefix } = props;
  const { gap } = layout;
  const blocksScrolling = !mustScroll(layout);
  const { decimalMark } = useLook().numberFormat;
  const actions = useMemo(
    () => withTypingRules(props.actions, decimalMark),
    [props.actions, decimalMark]
  );
  const level = useStore(({ settings }) => settings.highlightIntensity);
  const isBehindDialog = useStore(({ question }) => question !== null);
  const isInView = useIsFocused();
  const isActive = isInView && !isBehindDialog;
  const [controls] = useState(() => new Map<Action, Control>());
  const keyboard = useMemo(
    () => createKeypadKeyboard({ rows, actions, controls }),
    [rows, actions, controls]
  );

  useEffect(() => {
    if (isActive) activeKeypads.add(controls);
    return () => void activeKeypads.delete(controls);
  }, [isActive, controls]);
  useHardwareKeyboard(isActive, keyboard);
  useEffect(() => (isInView ? () => showRefusal(null) : undefined), [isInView]);

  return (
    <View style={[blocksScrolling ? styles.still : styles.scrolling, { gap }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((spec, column) =>
            !spec ? (
              <View key={`empty-${column}`} style={layout.key} />
            ) : (
              <Key
                key={spec.name}
                spec={spec}
                actions={actions}
                controls={controls}
                size={layout.key}
                gap={gap}
                level={level}
                blocksScrolling={blocksScrolling}
                testIDPrefix={testIDPrefix}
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
  still: { touchAction: 'none' } as ViewStyle,
  scrolling: { touchAction: 'pan-y' } as ViewStyle,
  row: { flexDirection: 'row' },
});
