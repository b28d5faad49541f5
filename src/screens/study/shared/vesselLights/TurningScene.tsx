import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import { createScaleMatrix, type VectorShape } from '../../../../components/diagrams/vectorShape';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import {
  buildLeaderShape,
  CalloutLabels,
  useCalloutFontSize,
} from '../../../../components/lights/CalloutLabels';
import { FlashClock } from '../../../../components/lights/FlashClock';
import { buildHullShape, listDayVesselShapes } from '../../../../components/lights/hullShapes';
import { layOutScene } from '../../../../components/lights/layOutScene';
import { buildLightCallouts, listLightNames } from '../../../../components/lights/lightCallouts';
import { listBeamShapes, listLampShapes } from '../../../../components/lights/lightShapes';
import { listNightScrimShapes } from '../../../../components/lights/listNightScrimShapes';
import { HORIZON_Y, SCENE_SIZE } from '../../../../components/lights/sceneFrame';
import { listSeascapeShapes } from '../../../../components/lights/Seascape';
import { fitVessel } from '../../../../components/lights/vesselPlacement';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../styles/theme';
import type { TimeOfDay } from '../../../../styles/vesselColors';
import { useSceneDescription, type VesselSceneProps } from '../../../shared/VesselScene';
import { useBearingDeg, type BearingStore } from './bearingStore';
import { formatLightRange } from './formatLightRange';
import { useSidewaysDrag } from './useDrag';

const DRAG_DEG_PER_POINT = 0.6;

export type SceneOptions = Omit<VesselSceneProps, 'bearingDeg'>;

interface TurningSceneProps extends SceneOptions {
  area: PictureArea;
  bearingStore: BearingStore;
}

function listBackdropShapes(area: PictureArea, timeOfDay: TimeOfDay): VectorShape[] {
  const scale = area.width / SCENE_SIZE.width;
  const topY = HORIZON_Y - layOutScene(area).horizonY / scale;
  const shapes = listSeascapeShapes(timeOfDay, topY, topY + area.height / scale);
  return [{ transform: createScaleMatrix(scale, { x: 0, y: -topY * scale }), shapes }];
}

interface VesselLayerProps extends TurningSceneProps {
  backdropShapes: VectorShape[];
  isAnimated: boolean;
}

function VesselLayer(props: VesselLayerProps) {
  const { area, bearingStore, vessel, mode, isMakingWay, backdropShapes, isAnimated } = props;
  const theme = useTheme();
  const { t } = useTranslation('lights');
  const { language } = useLanguage();
  const bearingDeg = useBearingDeg(bearingStore);
  const description = useSceneDescription({ vessel, mode, isMakingWay, bearingDeg });
  const sceneLayout = layOutScene(area);
  const { lampRadius } = sceneLayout;
  const fontSize = useCalloutFontSize(sceneLayout);
  const names = useMemo(
    () => listLightNames(t, { vessel, isMakingWay }, light => formatLightRange(light, language)),
    [t, vessel, isMakingWay, language],
  );
  const placement = fitVessel(vessel, bearingDeg, sceneLayout.frame);
  const view = { vessel, bearingDeg, isMakingWay, placement, lampRadius, isDetailed: true };
  const callouts = mode === 'night' ? buildLightCallouts(view, names, sceneLayout, fontSize) : [];

  function listShapes(phaseMs?: number): VectorShape[] {
    if (mode === 'day') return [...listDayVesselShapes(view), ...listNightScrimShapes(area, theme)];
    const { illumination } = vessel;
    return [
      ...(mode === 'night' ? [buildHullShape(view, 'night')] : []),
      ...(illumination ? listBeamShapes({ ...view, illumination }) : []),
      buildLeaderShape(callouts, theme.colors.muted),
      ...listLampShapes(view, phaseMs),
    ];
  }

  return (
    <LeftToRight accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
      <FlashClock
        vessel={vessel}
        isAnimated={isAnimated}
        renderPhase={phaseMs => (
          <ShapeCanvas backdropShapes={backdropShapes} shapes={listShapes(phaseMs)} />
        )}
      />
      <CalloutLabels callouts={callouts} fontSize={fontSize} waterlineY={placement.y} />
    </LeftToRight>
  );
}

/** A vessel that a drag turns. Only the night mode names its lights, so that the others test recall. */
export const TurningScene = memo(function TurningScene(props: TurningSceneProps) {
  const { area, bearingStore, mode } = props;
  const { name: themeName, colors } = useTheme();
  const isScreenActive = useIsScreenActive();
  const backdropShapes = listBackdropShapes(area, mode === 'day' ? 'day' : 'night');
  const gesture = useSidewaysDrag(({ changeX }) =>
    bearingStore.changeBearing(changeX * DRAG_DEG_PER_POINT),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <VesselLayer
          {...props}
          backdropShapes={backdropShapes}
          isAnimated={isScreenActive && mode !== 'day'}
        />
        {/* The night theme's red header needs black behind it. */}
        {themeName === 'night' && mode === 'day' && (
          <View
            style={[styles.header, { height: area.insets.top, backgroundColor: colors.page }]}
          />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%' },
});
