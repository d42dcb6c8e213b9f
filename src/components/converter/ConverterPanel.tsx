import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { fitButtons } from '@/components/ButtonLabel';
import { useConverterActions } from '@/hooks/useConverterActions';
import type { ConverterLayout } from '@/services/layout';
import { useLook } from '@/theme';

import { ConverterSide } from './ConverterSide';
import { RatesStatus } from './RatesStatus';

export function ConverterPanel({ layout }: { layout: ConverterLayout }): ReactElement {
  const { swap, clear, copy } = useConverterActions();
  const wantedSize = layout.base.words * useLook().fittedScale;
  const fit = fitButtons(['Clear', 'Swap', 'Copy'], layout.button, wantedSize);

  return (
    <>
      <ConverterSide side="fromCode" layout={layout} />
      <View style={[styles.buttons, { gap: layout.gap, marginVertical: layout.gap }]}>
        <ActionButton
          fit={fit}
          testID="amount-clear"
          label="Clear amount"
          text="Clear"
          icon={Eraser}
          onPress={clear}
        />
        <ActionButton
          fit={fit}
          testID="converter-swap"
          label="Swap currencies"
          text="Swap"
          icon={ArrowUpDown}
          ignoresDoubleTap
          onPress={swap}
        />
        <ActionButton
          fit={fit}
          testID="converter-copy"
          label="Copy result"
          text="Copy"
          icon={Copy}
          onPress={copy}
        />
      </View>
      <ConverterSide side="toCode" layout={layout} />
      <RatesStatus layout={layout} />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
