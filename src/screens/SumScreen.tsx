import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScaledText } from '@/components/ScaledText';
import { TitledScreen } from '@/components/TitledScreen';
import { selectCalcState, useStore } from '@/store';

export function SumScreen(): ReactElement {
  const navigation = useNavigation();
  const { expression } = useStore(selectCalcState);
  return (
    <TitledScreen title="Your sum" onBack={navigation.goBack}>
      <ScaledText>{expression}</ScaledText>
    </TitledScreen>
  );
}
