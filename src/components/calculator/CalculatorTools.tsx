import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { fitButtons } from '@/components/ButtonLabel';
import { useCalculatorActions } from '@/hooks/useCalculatorActions';
import type { CalculatorLayout } from '@/services/layout';
import { useLook } from '@/theme';

export function CalculatorTools({ layout }: { layout: CalculatorLayout }): ReactElement {
  const { gap, hasToolsBeside, tool, display } = layout;
  const navigation = useNavigation();
  const { copy } = useCalculatorActions();
  const fit = fitButtons(['History', 'Copy'], tool, display.base.words * useLook().fittedScale);

  return (
    <View style={{ gap, flexDirection: hasToolsBeside ? 'column' : 'row' }}>
      <ActionButton
        fit={fit}
        testID="open-history"
        label="History"
        icon={History}
        onPress={() => navigation.navigate('History')}
      />
      <ActionButton fit={fit} testID="calc-copy" label="Copy" icon={Copy} onPress={copy} />
    </View>
  );
}
