import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BringBackButton } from '@/components/calculator/BringBackButton';
import { Note, noteHeight } from '@/components/Note';
import { useSumActions } from '@/hooks/useSumActions';
import { writeNotice } from '@/services/calculator';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { showRefusal } from '@/store/feedback';
import { selectBringBackOffer } from '@/store/slices/calculatorSlice';
import { useLook } from '@/theme';
import type { Size } from '@/types/geometry';

const dropRefusalOnLeaving = () => (): void => showRefusal(null);

/** What was last done to the sum, or why it was not, above Bring back. `room` is for each. */
export function SumFooter({ room }: { room: Size }): ReactElement {
  const { numberFormat } = useLook();
  const { bringBack } = useSumActions();
  const offer = useStore(selectBringBackOffer);
  const note = useStore(({ refusal, calculation, settings }) => {
    const notice = writeNotice(calculation, settings.twoDecimals);
    return refusal ?? (notice && localise(notice, numberFormat));
  });
  useFocusEffect(dropRefusalOnLeaving);

  return (
    <>
      {note && (
        <Note
          testID="sum-note"
          words={note}
          width={room.width}
          height={noteHeight({ words: note }, room, numberFormat)}
        />
      )}
      {offer && <BringBackButton {...room} offer={offer} onPress={bringBack} />}
    </>
  );
}
