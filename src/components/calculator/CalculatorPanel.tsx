import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { displayBaseSize, SMALLEST_TARGET, type KeypadLayout } from '@/services/layout';
import { FONT_SCALE_RANGE } from '@/services/settings';
import { useStore } from '@/store';
import { radius, space, stroke, useLook } from '@/theme';

import { CalculatorTools } from './CalculatorTools';
import { Display } from './Display';
import { ExpressionLine, expressionLineHeight } from './ExpressionLine';

// Below this, History and Copy shrink to squares and share a row with the expression line.
const ROOMY_PANEL = { width: 350, height: 270 };

/** The tools, the expression line and the outlined display. */
export function CalculatorPanel({
  layout: { panel, gap },
}: {
  layout: KeypadLayout;
}): ReactElement {
  const { theme, systemScale } = useLook();
  const hasTools = useStore(({ settings }) => !settings.simplifiedUi);
  const isCompact =
    panel.width < ROOMY_PANEL.width * systemScale || panel.height < ROOMY_PANEL.height;
  const sharesRow = hasTools && panel.height < ROOMY_PANEL.height;

  const padding = { paddingHorizontal: gap + space.tiny, paddingVertical: gap / 2 };
  const width = panel.width - 2 * (stroke.medium + padding.paddingHorizontal);
  const height =
    panel.height -
    2 * (stroke.medium + padding.paddingVertical) -
    (hasTools ? SMALLEST_TARGET + gap : 0) -
    (sharesRow ? 0 : expressionLineHeight(FONT_SCALE_RANGE.max * systemScale));
  const baseSize = useMemo(
    () => displayBaseSize({ width, height }, systemScale),
    [width, height, systemScale]
  );

  return (
    <>
      {hasTools && (
        <View style={[styles.tools, { gap }]}>
          <CalculatorTools isCompact={isCompact} />
          {sharesRow && (
            <View style={styles.sharedLine}>
              <ExpressionLine />
            </View>
          )}
        </View>
      )}
      <View style={[styles.field, padding, { borderColor: theme.accent }]}>
        {!sharesRow && <ExpressionLine />}
        <Display width={width} baseSize={baseSize} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  sharedLine: { flex: 1, justifyContent: 'center', paddingHorizontal: space.tiny },
  field: { flex: 1, borderRadius: radius.large, borderWidth: stroke.medium },
});
