import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { useCopy } from '@/hooks/useCopy';
import { fitButtons, type CalculatorLayout } from '@/services/layout';
import { useStore } from '@/store';
import { selectCopyText } from '@/store/slices/calculatorSlice';

export function CalculatorTools({ layout }: { layout: CalculatorLayout }): ReactElement {
  const { gap, hasToolsBeside, tool, toolTextSize } = layout;
  const navigation = useNavigation();
  const copy = useCopy();
  const fit = fitButtons(['History', 'Copy'], tool, toolTextSize);

  return (
    <View style={{ gap, flexDirection: hasToolsBeside ? 'column' : 'row' }}>
      <ActionButton
        fit={fit}
        testID="open-history"
        label="History"
        icon={History}
        onPress={() => navigation.navigate('History')}
      />
      <ActionButton
        fit={fit}
        testID="calc-copy"
        label="Copy"
        icon={Copy}
        onPress={() => void copy(selectCopyText(useStore.getState()))}
      />
    </View>
  );
}
