import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedWords } from '@/components/FittedWords';
import { Glyph } from '@/components/Glyph';
import { NumberText } from '@/components/NumberText';
import { writeRateLine } from '@/services/converter';
import { utcTime } from '@/services/dates';
import { fitRatesStatus, STATUS_GAP, type ConverterLayout } from '@/services/layout';
import { localise } from '@/services/numbers';
import { useStore } from '@/store';
import { selectAreRatesOld, selectRatesDate } from '@/store/slices/ratesSlice';
import { radius, useLook } from '@/theme';

const OFFLINE = 'Offline';

export function RatesStatus({ layout }: { layout: ConverterLayout }): ReactElement {
  const { theme, numberFormat } = useLook();
  const fromCode = useStore(({ converter }) => converter.fromCode);
  const toCode = useStore(({ converter }) => converter.toCode);
  const rates = useStore(({ snapshot }) => snapshot.rates);
  const timestamp = useStore(selectRatesDate);
  const isOffline = useStore((state) => state.isOffline);
  const isOld = useStore(selectAreRatesOld);

  const rate = localise(writeRateLine({ fromCode, toCode }, rates), numberFormat);
  const date = `Rates as of ${utcTime(timestamp)}${isOld ? ' (over 7 days old)' : ''}`;
  const badge = isOffline ? OFFLINE : null;
  const fit = fitRatesStatus({ rate, date, badge, hasWarning: isOld }, layout);

  return (
    <View style={[styles.status, layout.status]}>
      <View style={styles.line}>
        <NumberText testID="rate-line" fontSize={fit.rateSize} lines={[rate]} style={styles.fill} />
        {badge && (
          <View
            testID="offline-badge"
            style={[styles.line, styles.badge, { backgroundColor: theme.foreground }]}
          >
            <Glyph icon={WifiOff} color={theme.background} size={fit.badgeSize} />
            <FittedWords size={fit.badgeSize} weight="heavy" color={theme.background}>
              {badge}
            </FittedWords>
          </View>
        )}
      </View>
      <View testID="rates-date" style={styles.line}>
        {isOld && <Glyph icon={TriangleAlert} color={theme.warning} size={fit.warningSize} />}
        <FittedWords
          size={fit.dateSize}
          weight={isOld ? 'heavy' : 'plain'}
          color={isOld ? theme.warning : theme.muted}
          style={styles.fill}
        >
          {date}
        </FittedWords>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', paddingHorizontal: STATUS_GAP },
  line: { flexDirection: 'row', alignItems: 'center', gap: STATUS_GAP },
  badge: { paddingHorizontal: STATUS_GAP, borderRadius: radius.small },
  fill: { flex: 1 },
});
