import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getAspect } from '../../domain/lights/aspect';
import type { VesselView } from '../../domain/lights/vesselView';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../styles/metrics';
import { SCENE_COLORS } from '../../styles/vesselColors';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import type { PictureArea } from '../frame/instrumentLayout';
import { CalloutLabels, CalloutLeaders, useCalloutFontSize } from '../lights/CalloutLabels';
import { describeVisibleLights } from '../lights/describeLights';
import { HullGroup } from '../lights/HullGroup';
import { IlluminationGroup } from '../lights/IlluminationGroup';
import { layOutScene } from '../lights/layOutScene';
import { buildLightCallouts, listLightNames } from '../lights/lightCallouts';
import { LightsGroup } from '../lights/LightsGroup';
import { fitVessel } from '../lights/vesselPlacement';
import { FadeInLayer } from './FadeInLayer';
import { HorizonBackdrop } from './HorizonBackdrop';

const REVEAL_DURATION_MS = 600;

function RevealedVessel({ area, view }: { area: PictureArea; view: VesselView }) {
  const { t } = useTranslation('lights');
  const { width, height } = area;
  const sceneLayout = layOutScene(area);
  const fontSize = useCalloutFontSize(sceneLayout);
  const placement = fitVessel(view.vessel, view.bearingDeg, sceneLayout.frame);
  // The caption is on the water.
  const labelBounds = { ...sceneLayout.labelBounds, bottom: placement.y };
  const names = listLightNames(t, view);
  const callouts = buildLightCallouts(view, names, { ...sceneLayout, labelBounds }, fontSize);
  return (
    <FadeInLayer durationMs={REVEAL_DURATION_MS}>
      <Svg testID="revealed-hull" width={width} height={height} style={StyleSheet.absoluteFill}>
        <HullGroup {...view} placement={placement} timeOfDay="night" isDetailed />
        <CalloutLeaders callouts={callouts} />
      </Svg>
      <CalloutLabels callouts={callouts} fontSize={fontSize} waterlineY={placement.y} />
    </FadeInLayer>
  );
}

/** Its background hides the reflections of the lights. */
function AspectCaption({
  area: { insets },
  bearingDeg,
}: {
  area: PictureArea;
  bearingDeg: number;
}) {
  const { t } = useTranslation('lights');
  return (
    <FadeInLayer durationMs={REVEAL_DURATION_MS}>
      <View
        style={[
          styles.caption,
          { right: insets.right + SPACING.sm, bottom: insets.bottom + SPACING.xs },
        ]}
      >
        <AppText variant="micro" color="muted" isCompact>
          {t(`aspect.${getAspect(bearingDeg)}`)}
        </AppText>
      </View>
    </FadeInLayer>
  );
}

interface LightsRevealSceneProps extends VesselView {
  area: PictureArea;
  /** Fades in the hull behind the lights, and a label for each. */
  isRevealed: boolean;
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated: boolean;
}

/** A vessel's lights on a night sea that fills `area`. */
export function LightsRevealScene({
  area,
  isRevealed,
  isAnimated,
  ...view
}: LightsRevealSceneProps) {
  const { t } = useTranslation('lights');
  const { vessel, bearingDeg, isMakingWay } = view;
  const { frame, horizonY, lampRadius } = layOutScene(area);
  const size = { width: area.width, height: area.height };
  const placedView = { ...view, placement: fitVessel(vessel, bearingDeg, frame) };
  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={t('sceneDescription', {
        lights: describeVisibleLights(t, vessel, bearingDeg, isMakingWay),
      })}
      style={StyleSheet.absoluteFill}
    >
      <HorizonBackdrop timeOfDay="night" horizonY={horizonY} {...size} />
      {isRevealed && <RevealedVessel area={area} view={view} />}
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {vessel.illumination && (
          <IlluminationGroup illumination={vessel.illumination} {...placedView} />
        )}
        <LightsGroup {...placedView} isAnimated={isAnimated} lampRadius={lampRadius} />
      </Svg>
      {isRevealed && <AspectCaption area={area} bearingDeg={bearingDeg} />}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: SCENE_COLORS.night.nearSea,
  },
});
