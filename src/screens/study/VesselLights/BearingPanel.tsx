import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/common/AppText';
import { Slider } from '../../../components/common/Slider';
import { useMeasuredWidth } from '../../../components/common/useMeasuredWidth';
import { SectorView } from '../../../components/lights/SectorView';
import { normalizeBearing } from '../../../domain/geodesy/angles';
import { getAspect } from '../../../domain/lights/aspect';
import { getExhibitedLights } from '../../../domain/lights/getVisibleLights';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useServices } from '../../../hooks/useServices';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { SCENE_COLORS } from '../../../styles/vesselColors';
import { VesselScene, type VesselSceneProps } from '../../shared/VesselScene';
import { SignalsInSight } from './SignalsInSight';
import { useBearingGestures } from './useBearingGestures';

const INITIAL_BEARING_DEG = 60;
const MAX_BEARING_DEG = 359;

interface BearingPanelProps extends Omit<VesselSceneProps, 'bearingDeg'> {
  /** Controls, placed above the list of lights in sight because its height varies. */
  children: ReactNode;
}

/** Holds the bearing, so that changing it re-renders only the diagrams and their readout. */
export function BearingPanel({ children, ...sceneProps }: BearingPanelProps) {
  const { vessel, isMakingWay } = sceneProps;
  const { t } = useTranslation('lights');
  const { colors } = useTheme();
  const { Gradient } = useServices();
  const [unroundedBearingDeg, setBearingDeg] = useState(INITIAL_BEARING_DEG);
  const sectorView = useMeasuredWidth();
  const { sceneGesture, sectorGesture } = useBearingGestures(setBearingDeg, sectorView.width);
  const lights = useMemo(() => getExhibitedLights(vessel, isMakingWay), [vessel, isMakingWay]);
  const bearingDeg = normalizeBearing(Math.round(unroundedBearingDeg));
  const bearingText = formatBearing(bearingDeg);
  const aspectText = t(`aspect.${getAspect(bearingDeg)}`);

  return (
    <View>
      <Gradient colors={[colors.slate, SCENE_COLORS.night.zenith]} style={styles.diagrams}>
        <GestureDetector gesture={sceneGesture} touchAction="pan-y">
          <View collapsable={false}>
            <VesselScene {...sceneProps} bearingDeg={bearingDeg} />
          </View>
        </GestureDetector>
        <View style={styles.sectorView}>
          <GestureDetector gesture={sectorGesture}>
            <View collapsable={false} onLayout={sectorView.onLayout}>
              <SectorView
                lights={lights}
                bearingDeg={bearingDeg}
                description={t('sectorDescription', { bearing: bearingText })}
              />
            </View>
          </GestureDetector>
        </View>
      </Gradient>
      <View style={[layout.row, styles.readout]}>
        <AppText variant="title" isCompact>
          {bearingText}
        </AppText>
        <AppText color="muted" isCompact style={layout.fill}>
          {aspectText}
        </AppText>
      </View>
      <Slider
        label={t('bearing')}
        value={bearingDeg}
        valueText={`${bearingText}. ${aspectText}`}
        min={0}
        max={MAX_BEARING_DEG}
        onChange={setBearingDeg}
      />
      <View style={layout.tightColumn}>
        {children}
        <SignalsInSight {...sceneProps} bearingDeg={bearingDeg} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagrams: { overflow: 'hidden', borderRadius: RADIUS.md },
  // The margins beside it still scroll the page.
  sectorView: { width: '60%', maxWidth: 320, alignSelf: 'center' },
  readout: { marginTop: SPACING.sm },
});
