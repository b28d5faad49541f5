import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../../components/common/AppText';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { useTextScale } from '../../../../components/common/useTextScale';
import { FittedPicture } from '../../../../components/frame/FittedPicture';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../../components/frame/InstrumentScreen';
import { usePane } from '../../../../components/frame/pane';
import { SCENE_ASPECT_RATIO } from '../../../../components/lights/Seascape';
import { SectorView } from '../../../../components/lights/SectorView';
import { useSeascapeEdgeColors } from '../../../../components/lights/useSeascapeEdgeColors';
import { describeVisibleHoists } from '../../../../components/shapes/describeHoists';
import { normalizeBearing } from '../../../../domain/geodesy/angles';
import { getApparentHeading, getAspect } from '../../../../domain/lights/aspect';
import { getExhibitedLights } from '../../../../domain/lights/getVisibleLights';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import type { VesselSceneProps } from '../../../shared/VesselScene';
import { ArcSlider } from './ArcSlider';
import { BearingPresets, BearingSteppers } from './BearingButtons';
import { LabelledScene } from './LabelledScene';
import { useBearingGestures } from './useBearingGestures';

const DEFAULT_BEARING_DEG = 60;
const RESTING_FRACTION = 0.35;
const MIN_WIDE_PANE_WIDTH = 600;

interface VesselInstrumentProps extends Pick<
  InstrumentScreenProps,
  'title' | 'subtitle' | 'actions' | 'children'
> {
  scene: Omit<VesselSceneProps, 'bearingDeg'>;
  initialBearingDeg?: number;
  /** Shown at the top of the sheet. */
  notice: ReactNode;
  /** Shown below `notice` or, in a wide pane, in the header. */
  modeControl: ReactNode;
}

/** Holds the bearing, so that changing it re-renders none of the elements that it is given. */
export function VesselInstrument({
  scene,
  initialBearingDeg = DEFAULT_BEARING_DEG,
  notice,
  modeControl,
  actions,
  children,
  ...headerProps
}: VesselInstrumentProps) {
  const { vessel, mode, isMakingWay } = scene;
  const isDay = mode === 'day';
  const { t } = useTranslation('lights');
  const { t: translateShapes } = useTranslation('shapes');
  const edgeColors = useSeascapeEdgeColors(isDay ? 'day' : 'night');
  const [unroundedBearingDeg, setBearingDeg] = useState(initialBearingDeg);
  const sectorView = useMeasuredWidth();
  const { sceneGesture, sectorGesture } = useBearingGestures(setBearingDeg, sectorView.width);
  const lights = useMemo(
    () => (isDay ? [] : getExhibitedLights(vessel, isMakingWay)),
    [vessel, isMakingWay, isDay],
  );
  const bearingDeg = normalizeBearing(Math.round(unroundedBearingDeg));
  const bearingText = formatBearing(bearingDeg);
  const aspectText = t(`aspect.${getAspect(bearingDeg)}`);
  const pane = usePane();
  const textScale = useTextScale();
  const isWide = pane.role === 'detail' && pane.width >= MIN_WIDE_PANE_WIDTH * textScale;
  const steppers = <BearingSteppers setBearingDeg={setBearingDeg} />;
  const bearingControls = (
    <View style={layout.tightColumn}>
      <ArcSlider
        lights={lights}
        bearingDeg={bearingDeg}
        valueText={`${bearingText}. ${aspectText}`}
        onChange={setBearingDeg}
      />
      <BearingPresets setBearingDeg={setBearingDeg} />
      {isDay && (
        <AppText variant="label">
          {describeVisibleHoists(translateShapes, vessel, bearingDeg)}
        </AppText>
      )}
    </View>
  );

  return (
    <InstrumentScreen
      {...headerProps}
      actions={
        <>
          {isWide && <View style={styles.headerControl}>{modeControl}</View>}
          {actions}
        </>
      }
      picturePalette={isDay ? 'light' : 'dark'}
      sheetPalette="dark"
      restingFraction={RESTING_FRACTION}
      pictureAspectRatio={SCENE_ASPECT_RATIO}
      renderPicture={area => (
        <FittedPicture area={area} aspectRatio={SCENE_ASPECT_RATIO} edgeColors={edgeColors}>
          <GestureDetector gesture={sceneGesture}>
            <View collapsable={false}>
              <LabelledScene {...scene} bearingDeg={bearingDeg} />
            </View>
          </GestureDetector>
        </FittedPicture>
      )}
    >
      {notice}
      {!isWide && modeControl}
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
        <View style={styles.readout}>
          <View style={isWide && layout.row}>
            <View style={styles.bearing}>
              <AppText variant="display" isCompact>
                {bearingText}
              </AppText>
              {!isWide && steppers}
            </View>
            <View style={isWide ? layout.fill : styles.aspect}>
              <AppText variant="label" weight="semibold" isCompact>
                {aspectText}
              </AppText>
              <AppText variant="caption" color="muted" isCompact>
                {t(`heading.${getApparentHeading(bearingDeg)}`)}
              </AppText>
            </View>
            {isWide && steppers}
          </View>
          {isWide && bearingControls}
        </View>
      </View>
      {!isWide && bearingControls}
      {children}
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  headerControl: { width: 300 },
  sectorView: { width: '42%', maxWidth: 230, alignSelf: 'flex-start' },
  // Four lines, so that the slider stays under the finger when the text wraps differently.
  aspect: { minHeight: 84 },
  readout: { flex: 1, gap: SPACING.sm, alignSelf: 'flex-start' },
  bearing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
});
