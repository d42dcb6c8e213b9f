import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { useCopy } from '@/hooks/useCopy';
import { displayedNumber } from '@/services/calculator';
import { toDecimal, valueOfEntry } from '@/services/numbers';
import { useStore } from '@/store';

export function CalculatorTools({ isCompact }: { isCompact: boolean }): ReactElement {
  const navigation = useNavigation();
  const copy = useCopy();
  const fit = isCompact ? 'square' : 'share';

  function copyDisplay(): void {
    const number = displayedNumber(useStore.getState().calculation);
    void copy(number && toDecimal(valueOfEntry(number)).toString());
  }

  return (
    <>
      <ActionButton
        fit={fit}
        testID="open-history"
        label="History"
        icon={History}
        onPress={() => navigation.navigate('History')}
      />
      <ActionButton fit={fit} testID="calc-copy" label="Copy" icon={Copy} onPress={copyDisplay} />
    </>
  );
}
