import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import {
  CalloutLabels,
  CalloutLeaders,
  useCalloutFontSize,
} from '../../../../components/lights/CalloutLabels';
import { DayVesselGroup } from '../../../../components/lights/DayVesselGroup';
import { HullGroup } from '../../../../components/lights/HullGroup';
import { IlluminationGroup } from '../../../../components/lights/IlluminationGroup';
import { layOutScene } from '../../../../components/lights/layOutScene';
import { buildLightCallouts, listLightNames } from '../../../../components/lights/lightCallouts';
import { LightsGroup } from '../../../../components/lights/LightsGroup';
import { NightThemeScrim } from '../../../../components/lights/NightThemeScrim';
import { HORIZON_Y, SCENE_SIZE } from '../../../../components/lights/sceneFrame';
import { Seascape } from '../../../../components/lights/Seascape';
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

/** It has its own `Svg`, so that a phone does not paint it again for each bearing. */
function Backdrop({ area, timeOfDay }: { area: PictureArea; timeOfDay: TimeOfDay }) {
  const unitsPerPoint = SCENE_SIZE.width / area.width;
  const topY = HORIZON_Y - layOutScene(area).horizonY * unitsPerPoint;
  const height = area.height * unitsPerPoint;
  return (
    <Svg width="100%" height="100%" viewBox={`0 ${topY} ${SCENE_SIZE.width} ${height}`}>
      <Seascape timeOfDay={timeOfDay} topY={topY} bottomY={topY + height} />
    </Svg>
  );
}

function VesselLayer(props: TurningSceneProps & { isAnimated: boolean }) {
  const { area, bearingStore, vessel, mode, isMakingWay, isAnimated } = props;
  const { t } = useTranslation('lights');
  const { language } = useLanguage();
  const bearingDeg = useBearingDeg(bearingStore);
  const description = useSceneDescription({ vessel, mode, isMakingWay, bearingDeg });
  const sceneLayout = layOutScene(area);
  const fontSize = useCalloutFontSize(sceneLayout);
  const names = useMemo(
    () => listLightNames(t, { vessel, isMakingWay }, light => formatLightRange(light, language)),
    [t, vessel, isMakingWay, language],
  );
  const placement = fitVessel(vessel, bearingDeg, sceneLayout.frame);
  const view = { vessel, bearingDeg, isMakingWay, placement };
  const callouts = mode === 'night' ? buildLightCallouts(view, names, sceneLayout, fontSize) : [];
  const size = { width: area.width, height: area.height };
  return (
    <LeftToRight accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
      {mode === 'day' ? (
        <Svg {...size}>
          <DayVesselGroup {...view} isDetailed />
          <NightThemeScrim {...size} />
        </Svg>
      ) : (
        <Svg {...size}>
          {mode === 'night' && <HullGroup {...view} timeOfDay="night" isDetailed />}
          {vessel.illumination && (
            <IlluminationGroup {...view} illumination={vessel.illumination} />
          )}
          {mode === 'night' && <CalloutLeaders callouts={callouts} />}
          <LightsGroup {...view} isAnimated={isAnimated} lampRadius={sceneLayout.lampRadius} />
        </Svg>
      )}
      <CalloutLabels callouts={callouts} fontSize={fontSize} waterlineY={placement.y} />
    </LeftToRight>
  );
}

/** A vessel that a drag turns. Only the night mode names its lights, so that the others test recall. */
export const TurningScene = memo(function TurningScene(props: TurningSceneProps) {
  const { area, bearingStore, mode } = props;
  const { name: themeName, colors } = useTheme();
  const isScreenActive = useIsScreenActive();
  const gesture = useSidewaysDrag(({ changeX }) =>
    bearingStore.changeBearing(changeX * DRAG_DEG_PER_POINT),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Backdrop area={area} timeOfDay={mode === 'day' ? 'day' : 'night'} />
        <VesselLayer {...props} isAnimated={isScreenActive} />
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
