import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { getOrderedSpeedKn } from '../../../../domain/encounters/ship';
import type { Frame } from '../../../../domain/encounters/simulation';
import { formatBearing, formatDecimal } from '../../../../domain/text/formatNumbers';
import { SPACING } from '../../../../styles/metrics';
import { formatRunTime } from '../shared/formatReadings';

interface OwnShipReadoutProps {
  frame: Frame;
  windFromDeg: number | undefined;
}

/** Own ship's instruments. A value that is still changing shows its ordered value too. */
export function OwnShipReadout({ frame: { own, timeS }, windFromDeg }: OwnShipReadoutProps) {
  const { t } = useTranslation('simulator');
  const formatChange = (current: string, ordered: string) =>
    current === ordered ? current : t('changing', { current, ordered });
  const readings = [
    [
      t('heading'),
      formatChange(formatBearing(own.headingDeg), formatBearing(own.orderedHeadingDeg)),
    ],
    [
      t('speedInKnots'),
      formatChange(formatDecimal(own.speedKn, 1), formatDecimal(getOrderedSpeedKn(own), 1)),
    ],
    ...(windFromDeg === undefined ? [] : [[t('windFrom'), formatBearing(windFromDeg)]]),
    [t('time'), formatRunTime(timeS)],
  ];
  return (
    <View style={styles.row}>
      {readings.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.reading}>
          <AppText variant="micro" color="muted" isCentered isCompact>
            {label}
          </AppText>
          <AppText variant="subheading" isCentered isCompact>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  reading: { flexGrow: 1 },
});
