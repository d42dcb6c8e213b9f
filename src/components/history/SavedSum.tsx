import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { FittedSum } from '@/components/FittedSum';
import { readAs } from '@/components/readAs';
import { LineList } from '@/components/sum/LineList';
import { useWording } from '@/hooks/useWording';
import { announcements } from '@/services/announcements';
import { listLines, putSum, type Line } from '@/services/calculator';
import { announce } from '@/services/feedback';
import { linesOfEntry, listStoredAnswer, type HistoryEntry } from '@/services/history';
import { inWords } from '@/services/numbers';
import { useStore } from '@/store';
import { typeSize } from '@/theme';

interface SavedSumProps {
  entry: HistoryEntry;
  onUsed: () => void;
}

/** An entry's lines or, if it cannot be read as lines, its whole expression. */
export function SavedSum({ entry, onUsed }: SavedSumProps): ReactElement {
  const wording = useWording();
  const lines = useMemo(() => linesOfEntry(entry), [entry]);

  function putOnCalculator(readLines: readonly Line[]): void {
    const { calculation } = useStore.getState().applyStep(putSum, readLines, !entry.notFinished);
    announce(announcements.calculation(calculation, wording));
    onUsed();
  }

  return (
    <LineList
      lines={lines ? listLines(lines, wording.twoDecimals) : []}
      answer={listStoredAnswer(entry)}
      renderEmpty={(width) => (
        <View {...readAs(inWords(entry.expression, wording.format))}>
          <FittedSum
            testID="sum-expression"
            text={entry.expression}
            width={width}
            baseSize={typeSize.heading}
          />
        </View>
      )}
      renderFooter={({ width }) =>
        lines && (
          <ActionButton
            testID="sum-use"
            label="Use this sum"
            kind="primary"
            onPress={() => putOnCalculator(lines)}
            style={{ minWidth: width }}
          />
        )
      }
    />
  );
}
