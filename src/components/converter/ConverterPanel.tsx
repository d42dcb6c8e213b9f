import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { useConverterActions } from '@/hooks/useConverterActions';
import { useCopy } from '@/hooks/useCopy';
import { convert } from '@/services/converter';
import type { KeypadLayout } from '@/services/layout';
import { useStore } from '@/store';
import { useLook } from '@/theme';

import { ConverterSide } from './ConverterSide';
import { RatesStatus } from './RatesStatus';

// Below this, at 100% text, Swap and Copy move beside the currencies to keep both numbers in view.
const ROOMY_HEIGHT = 440;

function numberSizeFor(panelHeight: number): number {
  if (panelHeight >= 620) return 64;
  return panelHeight >= ROOMY_HEIGHT ? 48 : 32;
}

export function ConverterPanel({ layout: { panel, gap } }: { layout: KeypadLayout }): ReactElement {
  const { swap } = useConverterActions();
  const copy = useCopy();
  const isCompact = panel.height < ROOMY_HEIGHT * Math.max(1, useLook().fittedScale);
  const fit = isCompact ? 'square' : 'share';
  const number = { width: panel.width, baseSize: numberSizeFor(panel.height) };

  function copyResult(): void {
    const { converter, snapshot } = useStore.getState();
    void copy(convert(converter, snapshot.rates).decimalText);
  }

  const swapButton = (
    <ActionButton
      fit={fit}
      testID="converter-swap"
      label="Swap currencies"
      text="Swap"
      icon={ArrowUpDown}
      flips
      onPress={swap}
    />
  );
  const copyButton = (
    <ActionButton
      fit={fit}
      testID="converter-copy"
      label="Copy result"
      text="Copy"
      icon={Copy}
      onPress={copyResult}
    />
  );

  return (
    <ScrollView
      // Reaches into the screen's padding, so that a focus ring is not clipped.
      style={{ marginTop: -gap, marginHorizontal: -gap }}
      contentContainerStyle={[styles.content, { gap, padding: gap, paddingBottom: 0 }]}
      showsVerticalScrollIndicator={false}
    >
      <ConverterSide {...number} side="fromCode" beside={isCompact && swapButton} />
      {!isCompact && (
        <View style={[styles.buttons, { gap }]}>
          {swapButton}
          {copyButton}
        </View>
      )}
      <ConverterSide {...number} side="toCode" beside={isCompact && copyButton} />
      <RatesStatus />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between' },
  buttons: { flexDirection: 'row' },
});
