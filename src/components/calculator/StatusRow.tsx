import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/Note';
import type { DisplayRoom } from '@/services/layout';

import { StateBadge } from './StateBadge';
import { useStatus } from './useStatus';

/** The foot of the display: the state mark in its corner, and a message under the number. */
export function StatusRow({ room }: { room: DisplayRoom }): ReactElement {
  const { mark, message, messageRoom } = useStatus(room);
  return (
    <View style={[styles.row, { height: messageRoom.height }]}>
      {message && (
        <Note
          {...message}
          {...messageRoom}
          testID="calc-note"
          align="right"
          baseSize={room.base.words}
        />
      )}
      {mark && <StateBadge symbol={mark} size={room.statusHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
