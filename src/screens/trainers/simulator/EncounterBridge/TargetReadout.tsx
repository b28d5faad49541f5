import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import {
  getRangeNm,
  getTrueBearingDeg,
  predictApproach,
} from '../../../../domain/encounters/geometry';
import type { Frame } from '../../../../domain/encounters/simulation';
import { formatBearing, formatDecimal, UNKNOWN_VALUE } from '../../../../domain/text/formatNumbers';
import { SPACING } from '../../../../styles/metrics';
import { formatRangeNm } from '../shared/formatReadings';

/** Beyond this TCPA the range is all but steady, and a prediction means nothing. */
const MAX_TCPA_MINUTES = 180;

interface TargetReadoutProps {
  frame: Frame;
  targetIndex: number | undefined;
}

/** The radar's data for the selected target. */
export function TargetReadout({ frame: { own, targets }, targetIndex = -1 }: TargetReadoutProps) {
  const { t } = useTranslation('simulator');
  const target = targets[targetIndex];
  if (!target || target.record.isHiddenFromRadar) {
    return (
      <AppText variant="caption" color="onSlateMuted" isCentered isCompact>
        {t('noEcho')}
      </AppText>
    );
  }
  const { cpaNm, tcpaMinutes } = predictApproach(own, target);
  const isClosing = tcpaMinutes > 0 && tcpaMinutes < MAX_TCPA_MINUTES;
  const readings = [
    [t('bearing'), formatBearing(getTrueBearingDeg(own, target), 1)],
    [t('range'), t('miles', { value: formatRangeNm(getRangeNm(own, target)) })],
    [t('cpa'), isClosing ? t('miles', { value: formatRangeNm(cpaNm) }) : UNKNOWN_VALUE],
    [t('tcpa'), isClosing ? t('minutes', { value: formatDecimal(tcpaMinutes, 1) }) : UNKNOWN_VALUE],
    [t('course'), target.speedKn > 0 ? formatBearing(target.headingDeg) : UNKNOWN_VALUE],
    [t('speed'), t('knots', { value: formatDecimal(target.speedKn, 0) })],
  ];
  return (
    <>
      <AppText variant="label" color="headerHighlight" isCompact>
        {t('target', { number: targetIndex + 1 })}
      </AppText>
      {readings.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.reading}>
          <AppText variant="micro" color="onSlateMuted" isCompact>
            {label}
          </AppText>
          <AppText variant="caption" weight="semibold" color="onSlate" isCompact>
            {value}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
