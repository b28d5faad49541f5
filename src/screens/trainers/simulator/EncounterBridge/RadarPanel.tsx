import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { buildRingSectorPath } from '../../../../components/diagrams/polarGeometry';
import { RadarDisplay } from '../../../../components/radar/RadarDisplay';
import {
  createRadarProjection,
  SCOPE_CENTER,
  SCOPE_RADIUS,
} from '../../../../components/radar/radarProjection';
import type { RadarTarget } from '../../../../components/radar/targetPaths';
import { getItemAt } from '../../../../domain/arrays';
import {
  getOffsetNm,
  getRelativeVelocityKn,
  getVelocityKn,
  isClosingWithin,
} from '../../../../domain/encounters/geometry';
import type { Setup } from '../../../../domain/encounters/scenario';
import type { Frame } from '../../../../domain/encounters/simulation';
import { STANDARDS } from '../../../../domain/encounters/standards';
import { subtractVectors } from '../../../../domain/radar/planeVector';
import { SPACING } from '../../../../styles/metrics';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { InstrumentPanel } from '../shared/scene/InstrumentPanel';
import { WaterwayGroup } from '../shared/scene/WaterwayGroup';
import { TargetReadout } from './TargetReadout';
import type { Lookout } from './useLookout';

const RANGE_SCALES_NM = [0.75, 1.5, 3, 6, 12];
const MAX_VECTOR_MINUTES = 6;
const VECTOR_MINUTES_PER_NM = 2;

function listEchoes({ own, targets }: Frame, setup: Setup, isRelative: boolean): RadarTarget[] {
  return targets.flatMap((target, index) => {
    if (target.record.isHiddenFromRadar) return [];
    return {
      id: String(index),
      offsetNm: getOffsetNm(own, target),
      vectorKn: isRelative ? getRelativeVelocityKn(own, target) : getVelocityKn(target),
      headingDeg: null,
      appearance: isClosingWithin(own, target, STANDARDS[setup.standard].passingNm)
        ? 'danger'
        : 'normal',
    };
  });
}

interface RadarPanelProps {
  frame: Frame;
  setup: Setup;
  lookout: Lookout;
}

/** A head-up radar. A wedge shows the sector that the bridge view covers. */
export function RadarPanel({ frame, setup, lookout }: RadarPanelProps) {
  const { t } = useTranslation('simulator');
  const colors = RADAR_COLORS[useTheme().name];
  const [scaleIndex, setScaleIndex] = useState(() =>
    RANGE_SCALES_NM.findIndex(scaleNm => setup.targets.every(target => target.rangeNm < scaleNm)),
  );
  const [isRelative, setIsRelative] = useState(false);
  const { own } = frame;
  const rangeNm = getItemAt(RANGE_SCALES_NM, scaleIndex);
  const vectorMinutes = Math.min(rangeNm * VECTOR_MINUTES_PER_NM, MAX_VECTOR_MINUTES);
  const { getPoint } = createRadarProjection(rangeNm, own.headingDeg);
  const { lookDeg, fieldDeg } = lookout.projection;
  const viewStartDeg = lookDeg - own.headingDeg - fieldDeg / 2;

  return (
    <InstrumentPanel
      buttons={[
        {
          icon: 'magnify-plus-outline',
          label: t('zoomIn'),
          isDisabled: scaleIndex === 0,
          onPress: () => setScaleIndex(scaleIndex - 1),
        },
        {
          icon: 'magnify-minus-outline',
          label: t('zoomOut'),
          isDisabled: scaleIndex === RANGE_SCALES_NM.length - 1,
          onPress: () => setScaleIndex(scaleIndex + 1),
        },
        {
          icon: 'vector-line',
          label: t('relativeVectors'),
          isOn: isRelative,
          onPress: () => setIsRelative(!isRelative),
        },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.scope}>
          <AppText variant="micro" weight="semibold" color="onSlateMuted" style={styles.range}>
            {t('miles', { value: rangeNm })}
          </AppText>
          <RadarDisplay
            description={t('radarDescription', { range: rangeNm })}
            rangeNm={rangeNm}
            upBearingDeg={own.headingDeg}
            ownCourseDeg={own.headingDeg}
            ownVectorKn={isRelative ? null : getVelocityKn(own)}
            vectorMinutes={vectorMinutes}
            targets={listEchoes(frame, setup, isRelative)}
            selectedTargetId={lookout.selectedIndex?.toString()}
            onTap={(_, echo) => echo && lookout.selectTarget(Number(echo.id))}
          >
            <Path
              d={buildRingSectorPath(
                SCOPE_CENTER,
                0,
                SCOPE_RADIUS,
                viewStartDeg,
                viewStartDeg + fieldDeg,
              )}
              fill={colors.sweep}
              fillOpacity={0.12}
            />
            {setup.waterway && (
              <WaterwayGroup
                waterway={setup.waterway}
                color={colors.scale}
                getPoint={positionNm => getPoint(subtractVectors(positionNm, own.positionNm))}
              />
            )}
          </RadarDisplay>
        </View>
        <View style={styles.readout}>
          <TargetReadout frame={frame} targetIndex={lookout.selectedIndex} />
        </View>
      </View>
    </InstrumentPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingBottom: 0 },
  scope: { width: '63%' },
  range: { paddingHorizontal: SPACING.sm },
  readout: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
