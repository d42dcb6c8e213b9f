import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { BringBackButton } from '@/components/calculator/BringBackButton';
import { Note } from '@/components/Note';
import { useSumActions } from '@/hooks/useSumActions';
import { writeNotice } from '@/services/calculator';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { showRefusal } from '@/store/feedback';
import { selectBringBackOffer } from '@/store/slices/calculatorSlice';
import { space, useLook } from '@/theme';

const PASTE_WIDTH = 112;

const dropRefusalOnLeaving = () => (): void => showRefusal(null);

/** What was last done to the sum, or why it was not, above Paste and Bring back. */
export function SumButtons({ width }: { width: number }): ReactElement {
  const { numberFormat } = useLook();
  const { bringBack, paste } = useSumActions();
  const offer = useStore(selectBringBackOffer);
  const note = useStore(({ refusal, calculation, settings }) => {
    const notice = writeNotice(calculation, settings.twoDecimals);
    return refusal ?? (notice && localise(notice, numberFormat));
  });
  useFocusEffect(dropRefusalOnLeaving);

  return (
    <>
      {note && <Note testID="sum-note" words={note} width={width} />}
      <View style={[styles.buttons, { width }]}>
        <ActionButton
          testID="sum-paste"
          label="Paste"
          onPress={paste}
          style={{ width: PASTE_WIDTH }}
        />
        {offer && (
          <BringBackButton
            offer={offer}
            onPress={bringBack}
            width={width - PASTE_WIDTH - styles.buttons.gap}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.small },
});
