import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../../components/common/AppText';
import { Slider } from '../../../../components/common/Slider';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { FittedPicture } from '../../../../components/frame/FittedPicture';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../../components/frame/InstrumentScreen';
import { usePane } from '../../../../components/frame/pane';
import { SCENE_ASPECT_RATIO } from '../../../../components/lights/Seascape';
import { SectorView } from '../../../../components/lights/SectorView';
import { useSeascapeEdgeColors } from '../../../../components/lights/useSeascapeEdgeColors';
import { normalizeBearing } from '../../../../domain/geodesy/angles';
import { getAspect } from '../../../../domain/lights/aspect';
import { getExhibitedLights } from '../../../../domain/lights/getVisibleLights';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { VesselScene, type VesselSceneProps } from '../../../shared/VesselScene';
import { SignalsInSight } from './SignalsInSight';
import { useBearingGestures } from './useBearingGestures';

const DEFAULT_BEARING_DEG = 60;
const MAX_BEARING_DEG = 359;
const RESTING_FRACTION = 0.35;
const MIN_WIDTH_BESIDE_DIAL = 600;

interface VesselInstrumentProps extends Pick<
  InstrumentScreenProps,
  'title' | 'subtitle' | 'actions' | 'children'
> {
  scene: Omit<VesselSceneProps, 'bearingDeg'>;
  initialBearingDeg?: number;
  /** Placed above the list of lights in sight, because its height varies. */
  controls: ReactNode;
}

/** Holds the bearing, so that changing it does not re-render `controls` and `children`. */
export function VesselInstrument({
  scene,
  initialBearingDeg = DEFAULT_BEARING_DEG,
  controls,
  children,
  ...headerProps
}: VesselInstrumentProps) {
  const { vessel, mode, isMakingWay } = scene;
  const { t } = useTranslation('lights');
  const edgeColors = useSeascapeEdgeColors(mode === 'day' ? 'day' : 'night');
  const [unroundedBearingDeg, setBearingDeg] = useState(initialBearingDeg);
  const sectorView = useMeasuredWidth();
  const { sceneGesture, sectorGesture } = useBearingGestures(setBearingDeg, sectorView.width);
  const lights = useMemo(() => getExhibitedLights(vessel, isMakingWay), [vessel, isMakingWay]);
  const bearingDeg = normalizeBearing(Math.round(unroundedBearingDeg));
  const bearingText = formatBearing(bearingDeg);
  const aspectText = t(`aspect.${getAspect(bearingDeg)}`);
  const pane = usePane();
  const areControlsBesideDial = pane.role === 'detail' && pane.width >= MIN_WIDTH_BESIDE_DIAL;
  const bearingControls = (
    <>
      {' '}
      <Slider
        label={t('bearing')}
        value={bearingDeg}
        valueText={`${bearingText}. ${aspectText}`}
        min={0}
        max={MAX_BEARING_DEG}
        onChange={setBearingDeg}
      />
      {controls}
    </>
  );

  return (
    <InstrumentScreen
      {...headerProps}
      picturePalette={mode === 'day' ? 'light' : 'dark'}
      sheetPalette="dark"
      restingFraction={RESTING_FRACTION}
      pictureAspectRatio={SCENE_ASPECT_RATIO}
      renderPicture={area => (
        <FittedPicture area={area} aspectRatio={SCENE_ASPECT_RATIO} edgeColors={edgeColors}>
          <GestureDetector gesture={sceneGesture}>
            <View collapsable={false}>
              <VesselScene {...scene} bearingDeg={bearingDeg} />
            </View>
          </GestureDetector>
        </FittedPicture>
      )}
    >
      <View style={layout.row}>
        <GestureDetector gesture={sectorGesture}>
          <View collapsable={false} onLayout={sectorView.onLayout} style={styles.sectorView}>
            <SectorView
              lights={lights}
              bearingDeg={bearingDeg}
              description={t('sectorDescription', { bearing: bearingText })}
            />
          </View>
        </GestureDetector>
        <View style={layout.fill}>
          <AppText variant="display" isCompact>
            {bearingText}
          </AppText>
          <AppText color="muted" isCompact>
            {aspectText}
          </AppText>
          {areControlsBesideDial && <View style={layout.tightColumn}>{bearingControls}</View>}
        </View>
      </View>
      {!areControlsBesideDial && bearingControls}
      <SignalsInSight {...scene} bearingDeg={bearingDeg} />
      {children}
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  sectorView: { width: '56%', maxWidth: 240 },
});
