import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { ScaledText } from '@/components/ScaledText';
import { writeRateLine } from '@/services/converter';
import { utcTime } from '@/services/dates';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { selectAreRatesOld, selectRatesDate } from '@/store/slices/ratesSlice';
import { radius, space, useLook } from '@/theme';

export function RatesStatus(): ReactElement {
  const { theme, numberFormat } = useLook();
  const fromCode = useStore(({ converter }) => converter.fromCode);
  const toCode = useStore(({ converter }) => converter.toCode);
  const rates = useStore(({ snapshot }) => snapshot.rates);
  const timestamp = useStore(selectRatesDate);
  const isOffline = useStore((state) => state.isOffline);
  const isOld = useStore(selectAreRatesOld);

  return (
    <View style={styles.status}>
      <ScaledText testID="rate-line" weight="heavy" style={styles.shrinking}>
        {localise(writeRateLine({ fromCode, toCode }, rates), numberFormat)}
      </ScaledText>
      {isOffline && (
        <View
          testID="offline-badge"
          style={[styles.line, styles.badge, { backgroundColor: theme.foreground }]}
        >
          <Glyph icon={WifiOff} color={theme.background} size={20} />
          <ScaledText size="caption" weight="heavy" color={theme.background}>
            Offline
          </ScaledText>
        </View>
      )}
      <View testID="rates-date" style={[styles.line, styles.date]}>
        {isOld && <Glyph icon={TriangleAlert} color={theme.warning} />}
        <ScaledText
          size="caption"
          weight={isOld ? 'heavy' : 'plain'}
          color={isOld ? theme.warning : theme.muted}
          style={styles.shrinking}
        >
          {`Rates as of ${utcTime(timestamp)}${isOld ? ' (over 7 days old)' : ''}`}
        </ScaledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tiny,
    paddingHorizontal: space.tiny,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  badge: { paddingHorizontal: space.small, paddingVertical: 2, borderRadius: radius.medium },
  date: { width: '100%' },
  shrinking: { flexShrink: 1 },
});
