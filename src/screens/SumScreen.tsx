import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { EmptyNote } from '@/components/EmptyNote';
import { LineList } from '@/components/sum/LineList';
import { SumFooter } from '@/components/sum/SumFooter';
import { TitledScreen } from '@/components/TitledScreen';
import { useSumActions } from '@/hooks/useSumActions';
import { listAnswer, listLines } from '@/services/calculator';
import { useStore } from '@/store';

export function SumScreen(): ReactElement {
  const navigation = useNavigation();
  const sum = useStore(({ calculation }) => calculation.sum);
  const notice = useStore(({ calculation }) => calculation.notice);
  const twoDecimals = useStore(({ settings }) => settings.twoDecimals);
  const lines = useMemo(() => listLines(sum.lines, twoDecimals), [sum.lines, twoDecimals]);
  const { offerCorrections, paste } = useSumActions();

  return (
    <TitledScreen
      title="Your sum"
      onBack={navigation.goBack}
      button={{ testID: 'sum-paste', label: 'Paste', onPress: paste }}
    >
      <LineList
        lines={lines}
        answer={listAnswer(sum)}
        notice={notice}
        onPressLine={offerCorrections}
        onPaste={paste}
        renderFooter={(room) => <SumFooter room={room} />}
        renderEmpty={() => (
          <EmptyNote title="No numbers yet" advice="Type or paste a sum, then correct it here." />
        )}
      />
    </TitledScreen>
  );
}
