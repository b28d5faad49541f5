import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Pill } from '../../../../components/common/Pill';
import type { WeatherAssessment } from '../../../../domain/passages/assessWeather';
import type { LandIntervals } from '../../../../domain/passages/landCrossing';
import type { Leg } from '../../../../domain/passages/legs';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { chooseActiveLeg } from '../../../../store/passages/followedPassageSlice';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import type { LegStyle } from '../../../../styles/routeColors';
import { EtaColumn } from '../shared/EtaColumn';
import { LegConditions } from '../shared/LegConditions';
import type { ConditionFormats } from '../shared/useConditionFormats';
import { usePassageFormats } from '../shared/usePassageFormats';
import { WaypointSummary } from '../shared/WaypointSummary';

interface ProgressRowProps {
  leg: Leg;
  legIndex: number;
  legStyle: LegStyle;
  /** Undefined, like `assessment`, for a passed leg or without a fix. */
  etaMs: number | undefined;
  nowMs: number;
  formats: ConditionFormats;
  assessment: WeatherAssessment | undefined;
  landIntervals: LandIntervals | undefined;
}

export const ProgressRow = memo(function ProgressRow({
  leg,
  legIndex,
  legStyle,
  etaMs,
  nowMs,
  formats,
  assessment,
  landIntervals,
}: ProgressRowProps) {
  const { t } = useTranslation('following');
  const dispatch = useAppDispatch();
  const name = usePassageFormats().formatWaypointName(leg.end, legIndex + 1);
  return (
    <Card style={styles.card}>
      <WaypointSummary
        waypoint={leg.end}
        index={legIndex + 1}
        leg={leg}
        legStyle={legStyle}
        time={etaMs !== undefined && <EtaColumn kind="eta" timeMs={etaMs} referenceMs={nowMs} />}
      >
        {assessment && (
          <LegConditions formats={formats} assessment={assessment} landIntervals={landIntervals} />
        )}
        {legStyle !== 'active' && (
          <View style={[layout.wrappedRow, styles.action]}>
            <Pill
              icon="navigation-outline"
              label={t('steerFor', { name })}
              onPress={() => dispatch(chooseActiveLeg(legIndex))}
            />
          </View>
        )}
      </WaypointSummary>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  action: { marginTop: SPACING.sm },
});
